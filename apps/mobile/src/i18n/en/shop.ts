export const shop = {
  network: 'Network',
  allZones: 'All',
  kinds: {
    single: 'Single tickets',
    day: 'Day tickets',
    time: 'Time tickets',
  },
  terms: {
    single: '{{minutes}} minutes, one direction',
    day: 'Until 03:00 the next day',
    time: 'Any direction',
  },
  dayEndsSoon: 'Only {{duration}} left, until 03:00',
  selectNextServiceDay: 'Buy for the coming day instead',
  regularPrice: 'instead of {{price}}',
  spokenDiscount: '{{percent}} percent off',
  offlineHint:
    'Buying needs a connection. Your tickets and your cart stay on this phone.',
  noTariff: 'No tickets on sale',
  noTariffHint:
    'This network does not sell tickets in the app. Please buy yours at the stop or on board.',
  noMatch: 'No tickets for this choice',
  noMatchHint: 'Choose more zones or another passenger.',
  zonesHint:
    'Not sure which ticket? Find your connection under Plan and buy it there.',
  forJourney: 'For your connection',
  unknownZones:
    'The zones of this connection are not known. A ticket for the whole network always covers it.',
  start: 'Start',
  now: 'Now',
  later: 'Choose date',
  startDate: 'Start date',
  startTime: 'Start time',
  quantity: 'Quantity',
  validityFromNow: 'Valid from purchase until {{end}}',
  validity: 'Valid from {{start}} until {{end}}',
  endsBeforeArrival: 'This ticket would end before your connection does',
  startsAfterBoarding: 'This ticket would start after you board',
  journeyPeriod: 'You ride {{period}}.',
  singleStartsNow: 'A single starts as soon as you buy it.',
  addToCart: 'Add to cart',
  buyNow: 'Buy now',
  added: 'Added to your cart',
  viewCart: 'View cart',
  cartLimit:
    'Your cart takes up to {{quantity}} of each ticket and {{lines}} different tickets.',
  deferred: {
    title: 'For your trip {{time}}',
    hint: 'Buy just before you board.',
    dismiss: 'Remove this suggestion',
    reminder: 'Time to buy your ticket',
    saved: 'Saved in the Shop for later',
  },
  cheapest: {
    passengers: {
      adult: 'Adults',
      child: 'Children',
    },
    tripType: 'Trip',
    oneWay: 'One way',
    roundTrip: 'Return',
    returnAt: 'Return at',
    returnDate: 'Return date',
    returnTime: 'Return time',
    scopes: {
      outbound: 'Outward trip',
      return: 'Return trip',
      both: 'Both ways',
    },
    buyLater: 'Buy later',
    deferredHint:
      'Tickets marked “Buy later” cannot be bought for that trip yet. They count in the total, and the Shop keeps them for you.',
    saving: {
      singles: 'You save {{price}} compared with single tickets',
      regular: 'You save {{price}} on the regular price',
    },
    saveForLater: 'Save for later',
    errors: {
      no_passengers: 'Add at least one passenger.',
      return_too_early: 'Choose a return time after your arrival.',
      no_combination:
        'No ticket covers this whole trip. Choose your tickets in the Shop.',
    },
  },
};
