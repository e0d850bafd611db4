export function restartAtHome(): void {
  window.location.assign(`${process.env.EXPO_BASE_URL}/`);
}

export function restartHere(): void {
  window.location.reload();
}
