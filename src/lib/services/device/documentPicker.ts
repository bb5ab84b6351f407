import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickFileResult } from '../types';

export async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  const { assets } = await getDocumentAsync({
    // A filter would disable valid files: iOS drops a MIME type that has no registered
    // UTI, and Android providers disagree on the MIME types of .md, .srt and .vtt.
    type: '*/*',
    // On iOS the picker already returns a copy in the app's tmp directory. A second
    // copy would hide the URI of the first, which could then not be deleted.
    copyToCacheDirectory: Platform.OS !== 'ios',
  });
  if (!assets) return { status: 'cancelled' };

  const [{ name, uri }] = assets;
  const copiedFile = new File(uri);
  try {
    if (copiedFile.size > maxByteCount) return { status: 'too_large' };
    return { status: 'picked', name, bytes: await copiedFile.bytes() };
  } finally {
    copiedFile.delete();
  }
}
