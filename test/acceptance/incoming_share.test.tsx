import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { redirectSystemPath } from '@/app/+native-intent';
import { createDraft } from '../fakes/createDraft';
import { BAKERY_SOURCE, MEDIUM_SOURCE } from '../fixtures/sources';
import {
  advanceTime,
  AUTOSAVE_DELAY_MS,
  createServices,
  editSection,
  getSourceText,
  launchApp,
  launchResult,
  pressButton,
  renderApp,
  screen,
} from '../renderApp';

const SHARE_PATH = redirectSystemPath({ path: 'sixfold://expo-sharing' });
const TEXT_SHARE = { kind: 'text', text: MEDIUM_SOURCE };

function createServicesWithShare(incomingShare) {
  const services = createServices({ draft: createDraft({ sourceText: BAKERY_SOURCE }) });
  services.state.incomingShare = incomingShare;
  return services;
}

async function shareIntoRunningApp(services) {
  services.state.incomingShare = TEXT_SHARE;
  act(() => router.navigate(SHARE_PATH));
  await advanceTime();
}

test('text arrives in Create from a cold start', async () => {
  await renderApp(createServicesWithShare(TEXT_SHARE), SHARE_PATH);
  expect(screen).toHavePathname('/');
  expect(getSourceText()).toBe(MEDIUM_SOURCE);
});

test('text arrives in Create while Result is open', async () => {
  await shareIntoRunningApp(await launchResult());
  expect(screen).toHavePathname('/');
  expect(getSourceText()).toBe(MEDIUM_SOURCE);
});

test('text arrives in Create while another tab is open', async () => {
  await shareIntoRunningApp(await launchApp({}, '/library'));
  expect(screen).toHavePathname('/');
});

test('Undo restores the replaced draft', async () => {
  await renderApp(createServicesWithShare(TEXT_SHARE), SHARE_PATH);
  await pressButton('Undo source change');
  expect(getSourceText()).toBe(BAKERY_SOURCE);
});

test('unsaved edits are discarded only after a confirmation', async () => {
  const services = await launchResult();
  await editSection('post 1', 'My own hook.');
  await shareIntoRunningApp(services);
  await pressButton('Discard');
  expect(getSourceText()).toBe(MEDIUM_SOURCE);
});

test('the payload is cleared once the draft is stored', async () => {
  const { state, storage } = await renderApp(
    createServicesWithShare(TEXT_SHARE),
    SHARE_PATH
  );
  expect(storage.rows.draft.sourceText).toBe(MEDIUM_SOURCE);
  expect(state.incomingShare).toBeNull();
});

test('the payload is retained while the draft cannot be stored', async () => {
  const services = createServicesWithShare(TEXT_SHARE);
  services.storage.failMethod('saveDraft');
  await renderApp(services, SHARE_PATH);
  expect(services.state.incomingShare).toEqual(TEXT_SHARE);
});

test.each([
  ['link', /doesn't open links/],
  ['unsupported', /had no text/],
])(
  'a share of kind %s gets a message and leaves the draft',
  async (kind, expectedMessage) => {
    await renderApp(createServicesWithShare({ kind }), SHARE_PATH);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getSourceText()).toBe(BAKERY_SOURCE);
  }
);

test('other links are not redirected', () => {
  expect(redirectSystemPath({ path: 'sixfold://library' })).toBe('sixfold://library');
});

test('a share leaves no screen to go back to', async () => {
  await renderApp(createServicesWithShare(TEXT_SHARE), SHARE_PATH);
  expect(router.canGoBack()).toBe(false);
});

test('a payload that opened no URL is imported at launch', async () => {
  await renderApp(createServicesWithShare(TEXT_SHARE), '/');
  expect(getSourceText()).toBe(MEDIUM_SOURCE);
});

test('a cold start does not ask about edits that are in the library', async () => {
  const services = await launchResult();
  await editSection('post 1', 'My own hook.');
  await pressButton('Save');
  await advanceTime(AUTOSAVE_DELAY_MS);
  screen.unmount();
  services.state.incomingShare = TEXT_SHARE;
  await renderApp(services, SHARE_PATH);
  expect(getSourceText()).toBe(MEDIUM_SOURCE);
});
