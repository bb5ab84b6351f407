import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAssetBase64(moduleId: number): Promise<string> {
  // A release build makes no request: iOS resolves to the file in the app bundle, and
  // Android copies the raw resource to the cache directory.
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`Asset has no localUri: moduleId=${moduleId}`);
  return new File(localUri).base64();
}
