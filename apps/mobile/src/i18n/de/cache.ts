export const cache = {
  slowConnection: 'Langsame Internetverbindung',
  updatedNow: 'Gerade aktualisiert',
  updatedSecondsAgo: 'Vor {{seconds}} Sek. aktualisiert',
  updatedUnderMinuteAgo: 'Vor weniger als 1 Min. aktualisiert',
  updatedAgo: 'Vor {{duration}} aktualisiert',
  updatedDaysAgo_one: 'Vor {{count}} Tag aktualisiert',
  updatedDaysAgo_other: 'Vor {{count}} Tagen aktualisiert',
};
