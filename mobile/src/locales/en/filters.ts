export const filtersEn = {
  status: 'Status',
  dates: { any: 'Any date', pick: 'Pick a date', label: 'Date' },
  showAll: 'Show all',
  noMatch: { title: 'Nothing matches', body: 'Try another status, date or search.' },
};
