const INCOMING_SHARE_URL_PATTERN = /^[\w.+-]+:\/\/expo-sharing\b/;

/** expo-sharing opens the app at `<scheme>://expo-sharing`, which is not a route. */
export function redirectSystemPath({ path }: { path: string }): string {
  return INCOMING_SHARE_URL_PATTERN.test(path) ? '/incoming-share' : path;
}
