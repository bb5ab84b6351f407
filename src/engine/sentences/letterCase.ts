export function startsWithLowercase(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toUpperCase();
}
