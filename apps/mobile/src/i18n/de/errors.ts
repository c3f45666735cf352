export const errors = {
  no_connection: 'Keine Internetverbindung',
  unexpected_error:
    'Unser Server hat ein Problem. Bitte versuchen Sie es gleich noch einmal.',
  location_denied:
    'Der Standort ist aus. Erlauben Sie ihn in den Einstellungen oder geben Sie einen Ort ein.',
  location_unavailable:
    'Ihr Standort wurde nicht gefunden. Versuchen Sie es erneut oder geben Sie einen Ort ein.',
  rate_limited: 'Zu viele Versuche. Bitte warten Sie einen Moment.',
  stop_not_found:
    'Diese Haltestelle steht nicht mehr im Fahrplan. Bitte suchen Sie erneut nach ihr.',
  place_not_found: 'Ein Ort aus diesem Link wurde nicht gefunden.',
  journey_not_found:
    'Diese Verbindung steht nicht mehr im Fahrplan. Bitte suchen Sie erneut.',
  trip_not_found: 'Diese Fahrt steht nicht mehr im Fahrplan.',
  outside_region:
    'Im Umkreis von 5 km um Start oder Ziel gibt es keine Haltestelle. Wählen Sie einen Ort im Verbundgebiet.',
};
