export const fares = {
  zones_one: '{{count}} zone',
  zones_other: '{{count}} zones',
  network: 'Whole network',
  zonesLabel: 'Zones',
  passengerLabel: 'Passenger',
  passengers: {
    adult: 'Adult',
    child: 'Child',
  },
  validFrom: 'Valid from',
  validUntil: 'Valid until',
  covered: {
    adult: 'Your ticket covers this',
    child: 'Your child ticket covers this',
  },
  endsEarly: 'Your ticket ends {{duration}} before you arrive',
  buyTicket: 'Buy ticket',
  showTicket: 'Show ticket',
  cheapestTitle: 'Cheapest tickets',
  cheapestHint: 'For a group or a return trip',
  repeatOrder: 'Buy again',
};
