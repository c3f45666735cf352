export const widget = {
  validTickets_one: 'Valid ticket',
  validTickets_other: '{{count}} valid tickets',
  topSellers: 'Top sellers',
  until: 'Until {{time}}',
};
