import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'sixfold';

export function setKeepAwake(isEnabled: boolean): void {
  const update = isEnabled
    ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
    : deactivateKeepAwake(KEEP_AWAKE_TAG);
  update.catch(() => undefined);
}
