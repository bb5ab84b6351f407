import { router } from 'expo-router';

/** Pops the current screen, or opens Create when a link opened the screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Pops every pushed screen and selects the tab at `path`. */
export function navigateToTab(path: '/' | '/library'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Parses a route parameter as an index below `count`. Any other value gives 0. */
export function parseIndexParam(param: string | undefined, count: number): number {
  const index = Number(param);
  return Number.isInteger(index) && index >= 0 && index < count ? index : 0;
}
