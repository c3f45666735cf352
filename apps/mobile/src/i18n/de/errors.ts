export const errors = {
  no_connection: 'Kein Internet',
  unexpected_error:
    'Unser Server hat ein Problem. Bitte versuchen Sie es gleich noch einmal.',
  location_denied:
    'Der Standort ist aus. Erlauben Sie ihn in den Einstellungen oder geben Sie einen Ort ein.',
  location_unavailable:
    'Ihr Standort wurde nicht gefunden. Versuchen Sie es erneut oder geben Sie einen Ort ein.',
  map_file_unavailable:
    'Dieser Plan fehlt oder ist beschädigt. Bitte versuchen Sie es später erneut.',
  invalid_request:
    'Diese Anfrage ist ungültig. Falls Sie einen Link geöffnet haben, prüfen Sie, ob er vollständig ist.',
  overloaded:
    'Gerade suchen sehr viele Menschen. Bitte versuchen Sie es gleich noch einmal.',
  rate_limited: 'Zu viele Versuche. Bitte warten Sie einen Moment.',
  stop_not_found:
    'Diese Haltestelle steht nicht mehr im Fahrplan. Bitte suchen Sie erneut nach ihr.',
  place_not_found: 'Ein Ort aus diesem Link wurde nicht gefunden.',
  journey_not_found:
    'Diese Verbindung steht nicht mehr im Fahrplan. Bitte suchen Sie erneut.',
  trip_not_found: 'Diese Fahrt steht nicht mehr im Fahrplan.',
  outside_region:
    'Im Umkreis von 5 km um Start oder Ziel gibt es keine Haltestelle. Wählen Sie einen Ort im Verbundgebiet.',
  storage_unavailable:
    'Dieses Telefon konnte den Kauf nicht speichern, daher wurde er nicht gestartet. Prüfen Sie den freien Speicher.',
  unauthorized: 'Ihre Sitzung ist abgelaufen. Bitte melden Sie sich erneut an.',
  email_invalid: 'Geben Sie eine Adresse wie name@example.com ein.',
  code_incomplete: 'Geben Sie die 6 Ziffern aus der E-Mail ein.',
  code_invalid:
    'Dieser Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
  mail_unavailable:
    'Wir konnten die E-Mail nicht senden. Bitte versuchen Sie es gleich noch einmal.',
  voucher_invalid: 'Code nicht gültig',
  product_not_found: 'Ein Ticket im Warenkorb ist nicht mehr im Verkauf.',
  valid_from_invalid: 'Ein Startdatum im Warenkorb ist nicht mehr möglich.',
  name_required: 'Geben Sie vor dem Kauf unter „Konto“ Ihren Namen ein.',
  price_changed:
    'Der Preis hat sich geändert. Prüfen Sie die neue Summe im Warenkorb und bezahlen Sie erneut.',
  payment_in_progress:
    'Eine Zahlung wird noch bearbeitet. Bitte versuchen Sie es danach erneut.',
  payment_unavailable:
    'PayPal antwortet nicht. Es wurde nichts abgebucht. Bitte versuchen Sie es erneut.',
  order_not_found: 'Dieser Kauf gehört nicht zu Ihrem Konto.',
  ticket_not_found: 'Dieses Ticket wurde mit einem anderen Konto gekauft.',
  ticket_not_refundable:
    'Dieses Ticket gilt bereits und kann nicht mehr erstattet werden.',
};
