import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

/** Pops to Create. The router's `Redirect` would mount a second tab navigator instead. */
export function CreateRedirect(): ReactNode {
  useFocusEffect(useCallback(() => router.dismissTo('/'), []));
  return null;
}
