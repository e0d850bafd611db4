// A browser shows no alerts.
export const showAlert = (): Promise<void> => Promise.resolve();
export const scheduleAlerts = (): Promise<void> => Promise.resolve();
