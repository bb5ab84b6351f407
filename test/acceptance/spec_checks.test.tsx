import { createSavedOutput, createSavedOutputs } from '../fakes/createSavedOutput';
import { LONG_SOURCE, MEDIUM_SOURCE } from '../fixtures/sources';
import {
  advanceTime,
  copyBody,
  fireEvent,
  getButton,
  getSourceText,
  launchApp,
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

const countWords = (text) => text.split(/\s+/).filter(Boolean).length;

test('1. airplane mode: a thread is generated with no network access', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('offline'));
  await launchApp();
  await typeText('Source text', MEDIUM_SOURCE);
  for (const name of ['Thread', 'Repurpose', 'Casual']) await selectOption(name);
  await pressButton('Generate');

  expect(screen.getByText(/^1\/\d+$/)).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('2. minimum length: 10 characters disable Generate and show the hint', async () => {
  await launchApp();
  await typeText('Source text', '0123456789');

  expect(getButton('Generate')).toBeDisabled();
  expect(screen.getByText('Paste at least 20 characters to preview.')).toBeVisible();
});

test('3. script timing: five beats span 45 seconds in at most 112 words', async () => {
  const services = await launchResult({
    sourceText: LONG_SOURCE,
    format: 'video_script',
  });

  expect(screen.getAllByText(/^\[0:/).map(({ props }) => props.children)).toEqual([
    '[0:00–0:03] HOOK',
    '[0:03–0:10] SETUP',
    '[0:10–0:35] VALUE',
    '[0:35–0:40] PAYOFF',
    '[0:40–0:45] CTA',
  ]);
  const spokenText = (await copyBody(services)).replace(/^\[0:.*$/gm, '');
  expect(countWords(spokenText)).toBeLessThanOrEqual(112);
});

test('4. thread limits: posts are numbered n/N and at most 280 characters', async () => {
  const services = await launchResult({ sourceText: LONG_SOURCE });
  const posts = (await copyBody(services)).split(/\n\n(?=\d+\/\d+ )/);

  expect(posts.length).toBeGreaterThanOrEqual(5);
  posts.forEach((post, index) => {
    expect(post.split(' ')[0]).toBe(`${index + 1}/${posts.length}`);
    expect(post.length).toBeLessThanOrEqual(280);
  });
});

test('5. live preview: the hook changes within 300 ms of a tone change', async () => {
  await launchWithDraft({ tone: 'professional' });
  const getHook = () => screen.getByText(/^1\/\d+ \S/).props.children.at(-1);
  const professionalHook = getHook();

  await selectOption('Direct');
  await advanceTime(300);

  expect(getHook()).not.toBe(professionalHook);
});

test('6. regenerate: Take 2 differs and Previous restores Take 1', async () => {
  const services = await launchResult({ sourceText: LONG_SOURCE });
  const firstBody = await copyBody(services);

  await pressButton('Next take');
  expect(screen.getByText('Repurpose · Casual · Take 2')).toBeVisible();
  expect(await copyBody(services)).not.toBe(firstBody);

  await pressButton('Previous take');
  expect(await copyBody(services)).toBe(firstBody);
});

test('7. save cap: the 201st save opens the dialog and stores nothing', async () => {
  const { storage } = await launchResult({}, { outputs: createSavedOutputs(200) });
  await pressButton('Save');

  expect(
    screen.getByText('Library full (200). Delete outputs to save more.')
  ).toBeOnTheScreen();
  expect(getButton('Open Library')).toBeOnTheScreen();
  expect(getButton('Cancel')).toBeOnTheScreen();
  expect(storage.rows.outputs).toHaveLength(200);
});

test('8. search and grouping: the one match is listed under its format', async () => {
  const match = createSavedOutput({ format: 'thread', body: 'Our pricing was wrong.' });
  await launchApp({ outputs: [match, ...createSavedOutputs(2)] }, '/library');
  await typeText('Search outputs and sources', 'Pricing');
  await advanceTime(250);

  expect(screen.getByTestId('output-row')).toHaveAccessibleName(
    /^Our pricing was wrong\./
  );
  expect(screen.getByText('Thread · 1')).toBeVisible();
  expect(screen.queryByText(/^Professional post ·/)).toBeNull();
});

test('9. remix: Create shows the saved inputs and the banner', async () => {
  const output = createSavedOutput({ operation: 'expand', tone: 'direct' });
  await launchApp({ outputs: [output] }, '/library');
  await pressElement(screen.getByTestId('output-row'));
  await pressButton('Remix');

  expect(screen).toHavePathname('/');
  expect(getSourceText()).toBe(output.sourceText);
  for (const name of ['Post', 'Expand', 'Direct']) {
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
  expect(screen.getByText('Remixing')).toBeVisible();
});

test('10. copy: the clipboard holds the body and the toast appears', async () => {
  const services = await launchResult();
  await pressButton('Save');
  await pressButton('Copy');

  expect(services.state.clipboardText).toBe(services.storage.rows.outputs[0].body);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('11. newsletter sign-off: the body ends with the name from Settings', async () => {
  const services = await launchWithDraft({ format: 'newsletter' });
  await openTab('Settings');
  await pressButton('Sign-off name');
  fireEvent.changeText(screen.getByPlaceholderText('Your name'), 'Sam');
  await pressButton('Done');
  await openTab('Create');
  await pressButton('Generate');
  const body = await copyBody(services);

  expect(body).toMatch(/^Subject: .{1,60}\n/);
  expect(body).toMatch(/Thanks for reading,\nSam$/);
});

test('12. persistence and delete: two outputs survive a restart and one is deleted', async () => {
  const services = await launchResult();
  await pressButton('Save');
  await pressButton('Next take');
  await pressButton('Save');

  await restartApp(services);
  await openTab('Library');
  expect(screen.getAllByTestId('output-row')).toHaveLength(2);

  await pressElement(screen.getAllByTestId('output-row')[0]);
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getAllByTestId('output-row')).toHaveLength(1);
  expect(services.storage.rows.outputs).toHaveLength(1);
});
