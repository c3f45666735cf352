/** Keyed by error code. */
export const errors = {
  no_connection: 'No connection',
  unexpected_error: 'Our server has a problem. Please try again in a moment.',
  location_denied: 'Location is off. Allow it in settings or enter a place.',
  location_unavailable:
    'Your location could not be found. Try again or enter a place.',
  rate_limited: 'Too many attempts. Please wait a moment and try again.',
  stop_not_found:
    'This stop is no longer in the timetable. Please search for it again.',
  place_not_found: 'A place in this link could not be found.',
  journey_not_found:
    'This connection is no longer in the timetable. Please search again.',
  trip_not_found: 'This trip is no longer in the timetable.',
  outside_region:
    'There is no stop within 5 km of the start or the destination. Choose a place in the network area.',
};
