import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createDeviceServices } from '../createDeviceServices';
import { contentByUri, File } from './fileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./fileSystemMock'));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

const { files } = createDeviceServices();

beforeEach(() => contentByUri.clear());

describe('pickFile', () => {
  /** Makes the copies that each platform's picker makes, and returns the last. */
  beforeEach(() => {
    getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
      const uris = [];
      if (Platform.OS === 'ios') uris.push('file:///tmp/Inbox/notes.md');
      if (copyToCacheDirectory) uris.push('file:///cache/DocumentPicker/1.md');
      uris.forEach((uri) => contentByUri.set(uri, 'abc'));
      return { canceled: false, assets: [{ name: 'notes.md', uri: uris.at(-1) }] };
    });
  });

  test('returns the bytes of a file at the limit and leaves no copy', async () => {
    expect(await files.pickFile(3)).toEqual({
      status: 'picked',
      name: 'notes.md',
      bytes: Uint8Array.of(97, 98, 99),
    });
    expect(contentByUri.size).toBe(0);
  });

  test('refuses a file above the limit and leaves no copy', async () => {
    expect(await files.pickFile(2)).toEqual({ status: 'too_large' });
    expect(contentByUri.size).toBe(0);
  });

  test('rejects when the read fails and leaves no copy', async () => {
    jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('EIO'));
    await expect(files.pickFile(3)).rejects.toThrow('EIO');
    expect(contentByUri.size).toBe(0);
  });

  test('reports a dismissed picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile(3)).toEqual({ status: 'cancelled' });
  });
});

describe('writeTemporaryPdf', () => {
  const pageSize = { width: 540, height: 675 };

  beforeEach(() => {
    printToFileAsync.mockImplementation(async ({ html }) => {
      contentByUri.set('file:///cache/Print/uuid.pdf', html);
      return { uri: 'file:///cache/Print/uuid.pdf' };
    });
  });

  test('prints at the page size of the document, without font scaling', async () => {
    await files.writeTemporaryPdf('Slides.pdf', { html: 'a', ...pageSize });
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: 'a',
      ...pageSize,
      textZoom: 100,
    });
  });

  test('renames the printed file, replacing an earlier export', async () => {
    await files.writeTemporaryPdf('Slides.pdf', { html: 'first', ...pageSize });
    const uri = await files.writeTemporaryPdf('Slides.pdf', {
      html: 'second',
      ...pageSize,
    });
    expect(uri).toMatch(/\/Slides\.pdf$/);
    expect([...contentByUri]).toEqual([[uri, 'second']]);
  });
});

test('writeTemporaryText writes the text under the file name', async () => {
  const uri = await files.writeTemporaryText('Thread.txt', 'Post one.');
  expect(uri).toMatch(/\/Thread\.txt$/);
  expect(contentByUri.get(uri)).toBe('Post one.');
});

test('deleteTemporaryFiles deletes exported, printed and picked files only', async () => {
  await files.writeTemporaryText('Thread.txt', 'Post one.');
  contentByUri.set('file:///cache/Print/uuid.pdf', 'pdf');
  contentByUri.set('file:///cache/DocumentPicker/1.md', 'notes');
  contentByUri.set('file:///cache/font.ttf', 'font');
  await files.deleteTemporaryFiles();
  expect([...contentByUri.keys()]).toEqual(['file:///cache/font.ttf']);
});

test('deleteTemporaryFiles resolves when nothing was written', async () => {
  await expect(files.deleteTemporaryFiles()).resolves.toBeUndefined();
});

test("readAssetBase64 reads the asset's local file", async () => {
  const localUri = 'file:///bundle/font.ttf';
  contentByUri.set(localUri, 'font');
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  expect(await files.readAssetBase64(1)).toBe('Zm9udA==');
});
