import { BAKERY_SOURCE } from '../fixtures/sources';
import {
  copyBody,
  getButton,
  launchResult,
  launchWithDraft,
  openTab,
  pressButton,
  pressElement,
  restartApp,
  screen,
  selectOption,
  typeText,
} from '../renderApp';

const SENTENCE = 'Flour went up 40% in that time.';
const POINT_SENTENCE = 'Cut the menu before you raise it.';
const FORMAT_NAMES = [
  'Video script',
  'Professional post',
  'Thread',
  'Carousel',
  'Newsletter',
  'Blog outline',
];

async function setRule(sentence, ruleName) {
  await pressButton(/^\d+ sentences$/);
  await pressButton(sentence);
  await selectOption(ruleName);
  await pressButton('Done');
}

async function copyEveryFormat(services) {
  const bodies = [];
  for (const formatName of FORMAT_NAMES) {
    await selectOption(formatName);
    bodies.push((await copyBody(services)).toLowerCase());
  }
  return bodies;
}

test('the chosen hook opens the output', async () => {
  const services = await launchWithDraft();
  await setRule(SENTENCE, 'Hook');
  await pressButton('Generate');
  expect(await copyBody(services)).toMatch(/^1\/\d+ .*flour went up 40%/i);
});

test('an included sentence is in every format', async () => {
  const services = await launchWithDraft();
  await setRule(SENTENCE, 'Always include');
  await pressButton('Generate');
  for (const body of await copyEveryFormat(services))
    expect(body).toContain('flour went up 40%');
});

test('an excluded sentence is in no format', async () => {
  const services = await launchWithDraft();
  await setRule(POINT_SENTENCE, 'Leave out');
  await pressButton('Generate');
  for (const body of await copyEveryFormat(services))
    expect(body).not.toContain('cut the menu');
});

test('a rule stays with its sentence when text is inserted before it', async () => {
  const services = await launchWithDraft();
  await setRule(POINT_SENTENCE, 'Leave out');
  await typeText(
    'Source text',
    BAKERY_SOURCE.replace('Last March', 'Rent rose too. Last March')
  );
  await pressButton('Generate');
  expect(await copyBody(services)).not.toContain(POINT_SENTENCE);
});

test('Result quotes a hook that does not fit the format', async () => {
  const longSentence =
    'I put a sign by the till two weeks ahead, with the real cost of butter on it.';
  await launchWithDraft({ format: 'video_script' });
  await setRule(longSentence, 'Hook');
  await pressButton('Generate');
  expect(screen.getByText(/doesn't fit this format/)).toHaveTextContent(longSentence, {
    exact: false,
  });
});

test('Sentences opens from Result', async () => {
  await launchResult();
  await pressButton('More options');
  await pressButton('Choose sentences');
  expect(getButton(SENTENCE)).toBeVisible();
});

test('Reset removes every rule after a confirmation', async () => {
  await launchWithDraft();
  await setRule(SENTENCE, 'Hook');
  await pressButton(/^\d+ sentences$/);
  await pressButton('Reset');
  await pressButton('Reset');
  expect(screen.queryByText('Hook')).toBeNull();
});

test('rules are saved with the output and return on Remix', async () => {
  await launchWithDraft();
  await setRule(SENTENCE, 'Hook');
  await pressButton('Generate');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Clear source');
  await openTab('Library');
  await pressElement(screen.getByTestId('output-row'));
  await pressButton('Remix');
  await pressButton(/^\d+ sentences$/);
  expect(getButton(SENTENCE)).toHaveAccessibilityValue({ text: 'Hook' });
});

test('rules survive a restart', async () => {
  const services = await launchWithDraft();
  await setRule(SENTENCE, 'Leave out');
  await restartApp(services);
  await pressButton(/^\d+ sentences$/);
  expect(getButton(SENTENCE)).toHaveAccessibilityValue({ text: 'Leave out' });
});
