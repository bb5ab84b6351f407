import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { classifySharePayloads } from '../classifySharePayloads';
import type { IncomingShare } from '../types';

/** Uses `getSharedPayloads`, because the library's resolving variants fetch shared URLs. */
export function getIncomingShare(): IncomingShare {
  return classifySharePayloads(getSharedPayloads());
}

export function clearIncomingShare(): void {
  clearSharedPayloads();
}
