/** `crypto.randomUUID` exists only over HTTPS, and the demo is also opened from phones over plain HTTP. */
export function uuid(): string {
  const nibbles = [...crypto.getRandomValues(new Uint8Array(36))];
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, at: number) =>
    ((nibbles[at] ?? 0) % 16).toString(16),
  );
}
