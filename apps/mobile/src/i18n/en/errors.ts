/** Keyed by error code. */
export const errors = {
  no_connection: 'No connection',
  unexpected_error: 'Our server has a problem. Please try again in a moment.',
  location_denied: 'Location is off. Allow it in settings or enter a place.',
  location_unavailable:
    'Your location could not be found. Try again or enter a place.',
  map_file_unavailable:
    'This map is missing or damaged. Please try again later.',
  invalid_request:
    'This request is not valid. If you opened a link, check that it is complete.',
  overloaded:
    'Many people are searching right now. Please try again in a moment.',
  rate_limited: 'Too many attempts. Please wait a moment and try again.',
  stop_not_found:
    'This stop is no longer in the timetable. Please search for it again.',
  place_not_found: 'A place in this link could not be found.',
  journey_not_found:
    'This connection is no longer in the timetable. Please search again.',
  trip_not_found: 'This trip is no longer in the timetable.',
  outside_region:
    'There is no stop within 5 km of the start or the destination. Choose a place in the network area.',
  storage_unavailable:
    'This phone could not save the purchase, so it was not started. Check your free storage.',
  unauthorized: 'Your session has ended. Please sign in again.',
  email_invalid: 'Enter an address like name@example.com.',
  code_incomplete: 'Enter the 6 digits from the email.',
  code_invalid:
    'This code is wrong or has expired. Check it, or send a new one.',
  mail_unavailable:
    'We could not send the email. Please try again in a moment.',
  voucher_invalid: 'Code not valid',
  product_not_found: 'A ticket in your cart is no longer on sale.',
  valid_from_invalid: 'A start date in your cart is no longer possible.',
  name_required: 'Enter your name under Account before you buy.',
  price_changed:
    'The price has changed. Check the new total in your cart and pay again.',
  payment_in_progress:
    'A payment is still being processed. Please try again when it is finished.',
  payment_unavailable:
    'PayPal is not answering. You were not charged. Please try again.',
  order_not_found: 'This purchase does not belong to your account.',
  ticket_not_found: 'This ticket was bought with another account.',
  ticket_not_refundable:
    'This ticket has started and can no longer be refunded.',
};
