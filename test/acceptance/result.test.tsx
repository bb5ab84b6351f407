import { createDraft } from '../fakes/createDraft';
import { createSavedOutputs } from '../fakes/createSavedOutput';
import { SHORT_SOURCE } from '../fixtures/sources';
import {
  copyBody,
  editSection,
  fireEvent,
  getButton,
  launchApp,
  launchResult,
  launchWithDraft,
  openTab,
  pressButton,
  pressElement,
  screen,
  selectOption,
} from '../renderApp';

test('Previous is disabled on the first take', async () => {
  await launchResult();
  expect(getButton('Previous take')).toBeDisabled();
});

test('Next is disabled on the twentieth take', async () => {
  await launchApp({ draft: createDraft() }, '/result?variantIndex=19');
  expect(getButton('Next take')).toBeDisabled();
});

test('a thin source shows the short-source note', async () => {
  await launchResult({ sourceText: SHORT_SOURCE });
  expect(
    screen.getByText('Source is short; add more for a fuller result.')
  ).toBeVisible();
});

test('a link to Result without a source opens Create', async () => {
  await launchApp({}, '/result');
  expect(screen).toHavePathname('/');
});

test('a double tap on Save stores one row', async () => {
  const { storage } = await launchResult();
  const saveButton = getButton('Save');
  fireEvent.press(saveButton);
  await pressElement(saveButton);
  expect(storage.rows.outputs).toHaveLength(1);
});

test('saving the same take again says "Already saved"', async () => {
  const { storage } = await launchResult();
  await pressButton('Save');
  await pressButton('Saved');
  expect(screen.getByText('Already saved')).toBeOnTheScreen();
  expect(storage.rows.outputs).toHaveLength(1);
});

test('Share hands over a text file named after the output', async () => {
  const services = await launchResult({ format: 'blog_outline' });
  await pressButton('Share');
  expect(services.state.sharedFiles).toEqual([
    {
      fileName: expect.stringMatching(/prices.*\.txt$/i),
      fileType: 'text',
      content: await copyBody(services),
    },
  ]);
});

test('a closed share sheet shows no message', async () => {
  await launchResult();
  await pressButton('Share');
  expect(screen.queryByTestId('toast-container')).toBeNull();
});

test.each([
  ['Video script', /45 seconds · \d+ of 112 words/],
  ['Professional post', /\d+ \/ 3,000 characters/],
  ['Thread', /\d+ \/ 280/],
  ['Carousel', /\d+ \/ 40 words/],
  ['Newsletter', /\d+ \/ 60/],
  ['Blog outline', /Why this matters/],
])('the format switcher shows the %s view', async (formatName, expectedText) => {
  await launchResult();
  await selectOption(formatName);
  expect(screen.getByTestId('output')).toHaveTextContent(expectedText);
});

describe('Save all six', () => {
  async function saveAllFormats() {
    await pressButton('More options');
    await pressButton('Save all six');
  }

  test('stores one output per format, with edits', async () => {
    const { storage } = await launchResult();
    await editSection('post 1', 'My own hook.');
    await saveAllFormats();
    expect(new Set(storage.rows.outputs.map(({ format }) => format)).size).toBe(6);
    expect(storage.rows.outputs.find(({ format }) => format === 'thread').body).toContain(
      'My own hook.'
    );
  });

  test('stores nothing when six would pass the cap', async () => {
    const { storage } = await launchResult({}, { outputs: createSavedOutputs(195) });
    await saveAllFormats();
    expect(screen.getByText(/^No room for all six \(195 \/ 200\)/)).toBeOnTheScreen();
    expect(storage.rows.outputs).toHaveLength(195);
  });
});

test('tapping the source word ratio underlines the generated words', async () => {
  await launchResult({ format: 'newsletter' });
  await pressElement(screen.getByRole('switch', { name: /% your words$/ }));
  expect(screen.getByText('Thanks for reading')).toHaveStyle({
    textDecorationLine: 'underline',
  });
});

test("the user's call to action closes the script", async () => {
  const services = await launchWithDraft({ format: 'video_script' });
  await openTab('Settings');
  await pressButton('Call to action');
  fireEvent.changeText(
    screen.getByPlaceholderText(/^Follow for/),
    'Visit us on Mill Street.'
  );
  await pressButton('Done');
  await openTab('Create');
  await pressButton('Generate');
  expect(await copyBody(services)).toMatch(/CTA\nVisit us on Mill Street\.$/);
});
