/** A browser shows no alerts, whatever its settings. */
export function AlertSettingsNotice(): null {
  return null;
}
