// Runs under the platform presets, which install the TextDecoder of Expo's runtime.
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { pickTextFile } from '../index';

const MAX_BYTE_COUNT = 32;

function pickContent(content) {
  const { files, state } = createFakeServices();
  state.nextPickedFile = { name: 'notes.md', content };
  return pickTextFile(files, MAX_BYTE_COUNT);
}

test.each(['Café 日本 🎉', '\uFEFFCafé 日本 🎉'])('decodes %j', async (content) => {
  expect(await pickContent(content)).toEqual({
    status: 'picked',
    name: 'notes.md',
    text: 'Café 日本 🎉',
  });
});

test.each([
  ['Latin-1', Buffer.from('Café', 'latin1')],
  ['UTF-16 with a byte-order mark', Buffer.from('\uFEFFNotes', 'utf16le')],
  ['UTF-16 without one', Buffer.from('Notes', 'utf16le')],
  ['a PNG signature', [0x89, 0x50, 0x4e, 0x47]],
])('returns not_text for %s', async (_description, bytes) => {
  expect(await pickContent(Uint8Array.from(bytes))).toEqual({ status: 'not_text' });
});

test('returns too_large above the limit', async () => {
  expect(await pickContent('a'.repeat(MAX_BYTE_COUNT + 1))).toEqual({
    status: 'too_large',
  });
});

test('returns cancelled when the picker is dismissed', async () => {
  expect(await pickTextFile(createFakeServices().files, MAX_BYTE_COUNT)).toEqual({
    status: 'cancelled',
  });
});
