import {
  getStringAsync,
  isPasteButtonAvailable,
  setStringAsync,
  StringFormat,
} from 'expo-clipboard';

import type { ClipboardService } from '../types';

async function writeString(text: string, inputFormat: StringFormat): Promise<void> {
  const isWritten = await setStringAsync(text, { inputFormat });
  if (!isWritten) {
    throw new Error(`setStringAsync returned false: inputFormat=${inputFormat}`);
  }
}

export const clipboardService: ClipboardService = {
  isPasteButtonRequired: isPasteButtonAvailable,
  readText: () => getStringAsync(),
  writeText: (text) => writeString(text, StringFormat.PLAIN_TEXT),
  writeHtml: (html) => writeString(html, StringFormat.HTML),
};
