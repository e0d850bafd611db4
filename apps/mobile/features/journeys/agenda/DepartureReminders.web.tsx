/** A closed page can show nothing, so on the web the reminder is only in the list. */
export function DepartureReminders(): null {
  return null;
}
