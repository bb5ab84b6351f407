import { createSavedOutput } from '../../../test/fakes/createSavedOutput';
import { parseBackup, serializeBackup } from '../index';

const backup = {
  outputs: [createSavedOutput({ sourceText: 'First line.\r\nSecond line.\0 \ud83d' })],
  settings: { signOffName: 'Zoë', callToAction: 'Reply "yes".' },
};
const text = serializeBackup(backup, '2026-02-01T00:00:00.000Z');
const replaceFields = (fields) => JSON.stringify({ ...JSON.parse(text), ...fields });
const replaceOutputFields = (fields) =>
  replaceFields({ outputs: [{ ...backup.outputs[0], ...fields }] });

test.each([
  ['as written', text],
  ['encoded as UTF-8', Buffer.from(text).toString()],
  ['with a byte-order mark', `\uFEFF${text}`],
  ['with CRLF', JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')],
])('parses a backup %s', (_description, input) => {
  expect(parseBackup(input)).toEqual({ status: 'parsed', backup });
});

test.each([
  ['foreign', 'an empty file', ''],
  ['foreign', 'prose', 'Notes about sixfold.'],
  ['foreign', 'JSON null', 'null'],
  ['foreign', "another app's JSON", '{"kind":"notes","version":9,"outputs":[]}'],
  ['damaged', 'a truncated backup', text.slice(0, text.length / 2)],
  ['damaged', 'a missing version', replaceFields({ version: undefined })],
  ['damaged', 'missing settings', replaceFields({ settings: undefined })],
  ['damaged', 'an unknown format', replaceOutputFields({ format: 'podcast' })],
  ['damaged', 'a variant index of 20', replaceOutputFields({ variantIndex: 20 })],
  ['damaged', 'an id with a slash', replaceOutputFields({ id: 'a/b' })],
  ['newer', 'version 2 with another shape', replaceFields({ version: 2, outputs: {} })],
])('returns %s for %s', (status, _description, input) => {
  expect(parseBackup(input)).toEqual({ status });
});
