export const fares = {
  zones_one: '{{count}}\u00a0Zone',
  zones_other: '{{count}}\u00a0Zonen',
  network: 'Gesamtnetz',
  zonesLabel: 'Zonen',
  passengerLabel: 'Fahrgast',
  passengers: {
    adult: 'Erwachsene',
    child: 'Kind',
  },
  validFrom: 'Gültig ab',
  validUntil: 'Gültig bis',
  covered: {
    adult: 'Ihr Ticket gilt hier',
    child: 'Ihr Kinderticket gilt hier',
  },
  endsEarly: 'Ihr Ticket endet {{duration}} vor der Ankunft',
  buyTicket: 'Ticket kaufen',
  showTicket: 'Ticket zeigen',
  cheapestTitle: 'Günstigste Tickets',
  cheapestHint: 'Für Gruppen oder Hin- und Rückfahrt',
  repeatOrder: 'Erneut kaufen',
};
