/** Formats `totalSeconds` as m:ss. */
export function formatTimestamp(totalSeconds: number): string {
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
