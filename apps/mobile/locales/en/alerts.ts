export const alerts = {
  off: 'Notifications are off on this phone',
  offHint: 'Turn them on to be reminded of your departures.',
  noApp: 'No app on this device can open it.',
  late: 'Reminders may come late',
  lateHint: 'Allow “Alarms and reminders” to get them on time.',
};
