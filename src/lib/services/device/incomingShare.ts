import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { classifySharePayloads } from '../classifySharePayloads';
import type { IncomingShare } from '../types';

export function hasIncomingShare(): boolean {
  try {
    return getSharedPayloads().length > 0;
  } catch {
    // An iOS build that is signed without the app group throws, and can receive no share.
    return false;
  }
}

/** Uses `getSharedPayloads`, because the library's resolving variants fetch shared URLs. */
export function getIncomingShare(): IncomingShare {
  return classifySharePayloads(getSharedPayloads());
}

export function clearIncomingShare(): void {
  clearSharedPayloads();
}
