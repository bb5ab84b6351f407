import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfDocument } from '../types';
import { prepareTemporaryFile } from './temporaryFiles';

export async function writeTemporaryPdf(
  fileName: string,
  { html, width, height }: PdfDocument
): Promise<string> {
  // Margins default to zero on both platforms. Android's `textZoom` defaults to the
  // system font scale, which would overflow a fixed-size page.
  const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
  // The printed file has a UUID name, which the recipient would see.
  const destination = prepareTemporaryFile(fileName);
  await new File(uri).move(destination, { overwrite: true });
  return destination.uri;
}
