import type { Services } from '@/lib/services';

import type { Seed } from '../switches';
import { createSampleOutputs } from './createSampleOutputs';

export async function seedLibrary(
  { storage, createId }: Services,
  seed: Seed
): Promise<void> {
  const outputs = createSampleOutputs(seed, createId, Date.now());
  await storage.deleteAllOutputs();
  await storage.insertOutputs(outputs);
}
