import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'Exports';

/** expo-print and expo-document-picker leave a file in theirs if the app is terminated. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** Creates the export directory and returns a reference to `fileName` within it. */
export function prepareTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export async function writeTemporaryText(
  fileName: string,
  text: string
): Promise<string> {
  const file = prepareTemporaryFile(fileName);
  file.write(text);
  return file.uri;
}

export async function deleteTemporaryFiles(): Promise<void> {
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
