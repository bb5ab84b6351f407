import { DatabaseVersionError } from '@/storage';
import { createDraft } from '../fakes/createDraft';
import { createSavedOutput, createSavedOutputs } from '../fakes/createSavedOutput';
import { BAKERY_SOURCE, SHORT_SOURCE } from '../fixtures/sources';
import {
  advanceTime,
  AUTOSAVE_DELAY_MS,
  createServices,
  fireEvent,
  getButton,
  getSourceText,
  launchApp,
  launchResult,
  pressButton,
  renderApp,
  screen,
  typeText,
} from '../renderApp';

const RETRY_DELAY_MS = 3000;

test.each(['open', 'getDraft', 'getSettings'])(
  'a failed %s shows the error screen, and Retry recovers',
  async (methodName) => {
    const services = createServices({
      draft: createDraft({ sourceText: BAKERY_SOURCE }),
    });
    services.storage.failMethod(methodName);
    await renderApp(services);
    expect(screen.getByText("Couldn't open your library")).toBeVisible();

    services.storage.recoverMethod(methodName);
    await pressButton('Retry');
    expect(getSourceText()).toBe(BAKERY_SOURCE);
  }
);

test('a database from a newer version asks for an update', async () => {
  const services = createServices();
  services.storage.failMethod('open', new DatabaseVersionError(2, 1));
  await renderApp(services);
  expect(screen.getByText('Update Sixfold')).toBeVisible();
});

test('a failed listOutputs shows an error in the Library, and Retry recovers', async () => {
  const services = createServices({ outputs: createSavedOutputs(1) });
  services.storage.failMethod('listOutputs');
  await renderApp(services, '/library');
  expect(screen.getByText("Couldn't load your library")).toBeVisible();

  services.storage.recoverMethod('listOutputs');
  await pressButton('Retry');
  expect(screen.getByTestId('output-row')).toBeVisible();
});

test('an unreadable row is reported beside the readable rows', async () => {
  await launchApp(
    { outputs: createSavedOutputs(1), unreadableIds: ['damaged'] },
    '/library'
  );
  expect(
    screen.getByText("1 saved output is damaged and can't be opened.")
  ).toBeVisible();
  expect(screen.getByTestId('output-row')).toBeVisible();
});

test('a failed insertOutput leaves Result open and unsaved', async () => {
  const { storage } = await launchResult();
  storage.failMethod('insertOutput');
  await pressButton('Save');
  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
  expect(getButton('Save')).toBeEnabled();
});

test('a failed insertOutputs is reported', async () => {
  const { storage } = await launchResult();
  storage.failMethod('insertOutputs');
  await pressButton('More options');
  await pressButton('Save all six');
  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
});

test('a failed deleteOutput leaves the output on screen', async () => {
  const output = createSavedOutput();
  const { storage } = await launchApp({ outputs: [output] }, `/saved/${output.id}`);
  storage.failMethod('deleteOutput');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByText("Couldn't delete. Try again.")).toBeOnTheScreen();
  expect(screen.getByText(output.body)).toBeVisible();
});

test('a failed deleteAllOutputs leaves the count unchanged', async () => {
  const { storage } = await launchApp({ outputs: createSavedOutputs(2) }, '/settings');
  storage.failMethod('deleteAllOutputs');
  await pressButton('Delete all saved outputs');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all');
  expect(screen.getByText("Couldn't delete. Try again.")).toBeOnTheScreen();
  expect(screen.getByText('2 / 200')).toBeVisible();
});

test('a failed updateCopiedIndexes shows no tick', async () => {
  const output = createSavedOutput({ format: 'thread' });
  const { storage } = await launchApp({ outputs: [output] }, `/saved/${output.id}`);
  storage.failMethod('updateCopiedIndexes');
  await pressButton('Copy post 1');
  expect(screen.getByText("Copied, but couldn't store the tick")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/, copied$/)).toBeNull();
});

test('a failed saveDraft is shown and retried', async () => {
  const { storage } = await launchApp();
  storage.failMethod('saveDraft');
  await typeText('Source text', SHORT_SOURCE);
  await advanceTime(AUTOSAVE_DELAY_MS);
  expect(screen.getByText(/^Couldn't store your draft/)).toBeVisible();

  storage.recoverMethod('saveDraft');
  await advanceTime(RETRY_DELAY_MS);
  expect(storage.rows.draft.sourceText).toBe(SHORT_SOURCE);
  expect(screen.queryByText(/^Couldn't store your draft/)).toBeNull();
});

test('a failed saveSettings is shown and retried', async () => {
  const { storage } = await launchApp({}, '/settings');
  storage.failMethod('saveSettings');
  await pressButton('Sign-off name');
  fireEvent.changeText(screen.getByPlaceholderText('Your name'), 'Sam');
  await pressButton('Done');
  await advanceTime(AUTOSAVE_DELAY_MS);
  expect(screen.getByText(/^Couldn't store your settings/)).toBeVisible();

  storage.recoverMethod('saveSettings');
  await pressButton('Retry');
  expect(storage.rows.settings.signOffName).toBe('Sam');
});

test('a failed clipboard write suggests selecting the text', async () => {
  const services = await launchResult();
  services.failMethod('writeText');
  await pressButton('Copy');
  expect(screen.getByText("Couldn't copy. Select the text instead")).toBeOnTheScreen();
});

test.each([
  ['writeTemporaryText', 'Share'],
  ['shareFile', 'Share'],
  ['shareText', 'Send post 1 as text'],
])('a failed %s is reported', async (methodName, buttonName) => {
  const services = await launchResult();
  services.failMethod(methodName);
  await pressButton(buttonName);
  expect(screen.getByText("Couldn't share. Try again.")).toBeOnTheScreen();
});

test('an unknown route shows the not-found screen', async () => {
  await launchApp({}, '/unknown');
  expect(screen.getByText('Nothing here')).toBeVisible();
  await pressButton('Go to Create');
  expect(screen).toHavePathname('/');
});

test('the route of a deleted output opens the Library and says why', async () => {
  await launchApp({}, '/saved/deleted-id');
  expect(screen).toHavePathname('/library');
  expect(screen.getByText("That output isn't in your Library")).toBeOnTheScreen();
});

test('the error boundary recovers with the draft intact', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await launchApp();
  await typeText('Source text', SHORT_SOURCE);
  let isFailing = true;
  Object.defineProperty(services.clipboard, 'isPasteButtonRequired', {
    get() {
      if (isFailing) throw new Error('Injected render failure');
      return false;
    },
  });
  await pressButton('Edit in full screen');
  expect(screen.getByText('Something went wrong')).toBeVisible();

  isFailing = false;
  await pressButton('Try again');
  expect(getSourceText()).toBe(SHORT_SOURCE);
  consoleSpy.mockRestore();
});
