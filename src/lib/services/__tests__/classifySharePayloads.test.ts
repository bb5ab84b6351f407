import { classifySharePayloads } from '../classifySharePayloads';

const createText = (value) => ({ shareType: 'text', value });
const link = { shareType: 'url', value: 'https://example.com/post' };

test.each([
  ['text', [createText('Some notes.')], 'Some notes.'],
  ['text beside a link', [link, createText('Some notes.')], 'Some notes.'],
  [
    'text that starts with a URL',
    [createText('https://a.co is new')],
    'https://a.co is new',
  ],
  ['several texts', [createText('One.'), createText('Two.')], 'One.\n\nTwo.'],
])('returns the text of %s', (_description, payloads, text) => {
  expect(classifySharePayloads(payloads)).toEqual({ kind: 'text', text });
});

test.each([
  ['link', 'a URL payload', [link]],
  ['link', 'a URL shared as text', [createText(' https://example.com/post\n')]],
  ['unsupported', 'no payload', []],
  ['unsupported', 'whitespace', [createText(' \n')]],
  ['unsupported', 'an image', [{ shareType: 'image', value: 'file:///a.png' }]],
  ['unsupported', "an Android text file's URI", [createText('content://files/notes.md')]],
])('returns %s for %s', (kind, _description, payloads) => {
  expect(classifySharePayloads(payloads)).toEqual({ kind });
});
