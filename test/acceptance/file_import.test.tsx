import { BAKERY_SOURCE, LONG_SOURCE, MEDIUM_SOURCE } from '../fixtures/sources';
import {
  getSourceText,
  launchApp,
  launchWithDraft,
  pressButton,
  pressElement,
  screen,
} from '../renderApp';

const SRT_TEXT =
  '1\n00:00:01,000 --> 00:00:03,000\nWater the bed deeply.\n\n2\n00:00:03,000 --> 00:00:06,000\nThen cover the soil.\n';

/** Opens `content` over the bakery draft, from the full-screen editor. */
async function openFileOverDraft(content) {
  const services = await launchWithDraft();
  services.state.nextPickedFile =
    content === null ? null : { name: 'notes.txt', content };
  await pressButton('Edit in full screen');
  await pressButton('Open file');
  return services;
}

test.each([
  ['notes.txt', MEDIUM_SOURCE],
  ['post.md', BAKERY_SOURCE],
  ['talk.srt', SRT_TEXT],
  ['talk.vtt', `WEBVTT\n\n${SRT_TEXT.replaceAll(',', '.')}`],
])('%s fills the source as a paste does', async (name, content) => {
  const { state } = await launchApp();
  state.nextPickedFile = { name, content };
  await pressButton('Open file');
  expect(getSourceText()).toBe(content);
});

test('a byte-order mark and Windows line endings give the clean text', async () => {
  await openFileOverDraft(`\ufeff${MEDIUM_SOURCE.replaceAll('\n', '\r\n')}`);
  expect(getSourceText()).toBe(MEDIUM_SOURCE);
});

test('a file over 20,000 characters is trimmed with a notice', async () => {
  await openFileOverDraft(LONG_SOURCE.repeat(10));
  expect(screen.getByText('Trimmed to 20,000 characters')).toBeOnTheScreen();
});

test('Undo restores the draft that the file replaced', async () => {
  await openFileOverDraft(MEDIUM_SOURCE);
  await pressElement(screen.getByLabelText('Undo'));
  expect(getSourceText()).toBe(BAKERY_SOURCE);
});

test.each([
  ['is not UTF-8', new Uint8Array([0x63, 0x61, 0x66, 0xe9, 0x20]), /isn't UTF-8 text/],
  ['is over 2 MB', 'a'.repeat(2 * 1024 * 1024 + 1), /over 2 MB/],
  ['is empty', ' \n', /is empty/],
])(
  'a file that %s is named as such and leaves the draft',
  async (_, content, expectedMessage) => {
    await openFileOverDraft(content);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getSourceText()).toBe(BAKERY_SOURCE);
  }
);

test('a cancelled picker shows no message', async () => {
  await openFileOverDraft(null);
  expect(screen.queryByTestId('toast-container')).toBeNull();
});

test('a failed read is reported', async () => {
  const services = await launchApp();
  services.failMethod('pickFile');
  await pressButton('Open file');
  expect(screen.getByText("Couldn't open that file. Try again.")).toBeOnTheScreen();
});
