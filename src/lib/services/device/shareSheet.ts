import { shareAsync } from 'expo-sharing';
import type { SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFileType } from '../types';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  text: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** Android's error code for a second `shareAsync` call while the sheet is open. */
const SHARING_IN_PROGRESS_CODE = 'ERR_SHARING_IN_PROGRESS';

export async function shareFile(uri: string, fileType: SharedFileType): Promise<void> {
  try {
    await shareAsync(uri, SHARING_OPTIONS[fileType]);
  } catch (error) {
    if ((error as { code?: string }).code !== SHARING_IN_PROGRESS_CODE) throw error;
  }
}

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
