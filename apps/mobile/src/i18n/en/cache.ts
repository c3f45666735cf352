export const cache = {
  slowConnection: 'Slow connection',
  updatedNow: 'Updated just now',
  updatedSecondsAgo: 'Updated {{seconds}} s ago',
  updatedUnderMinuteAgo: 'Updated less than 1 min ago',
  updatedAgo: 'Updated {{duration}} ago',
  updatedDaysAgo_one: 'Updated {{count}} day ago',
  updatedDaysAgo_other: 'Updated {{count}} days ago',
};
