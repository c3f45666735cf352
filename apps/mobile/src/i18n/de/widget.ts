export const widget = {
  validTickets_one: 'Gültiges Ticket',
  validTickets_other: '{{count}} gültige Tickets',
  topSellers: 'Meistgekauft',
  until: 'Bis {{time}}',
};
