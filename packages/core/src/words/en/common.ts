// These words stand in core because both the app and the server's pages show them.
export const commonWords = {
  appName: 'Intercity',
  today: 'Today',
  tomorrow: 'Tomorrow',
  currency: 'MRU',
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    both: '{{hours}} h {{minutes}}',
  },
  calendar: {
    weekdays: 'Sun,Mon,Tue,Wed,Thu,Fri,Sat',
    months: 'January,February,March,April,May,June,July,August,September,October,November,December',
    shortMonths: 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
  },
};
