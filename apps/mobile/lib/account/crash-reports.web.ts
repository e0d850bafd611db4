// Bugsnag's Expo client does not run in a browser, and the web build reports to no one.

export function startCrashReports(): void {}

export function reportCrash(error: unknown): void {
  console.error(error);
}
