import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { AppProviders } from '@/AppProviders';

import { createDraft } from './fakes/createDraft';
import { createFakeServices } from './fakes/fakeServices';
import { createMemoryStorage } from './fakes/memoryStorage';
import { BAKERY_SOURCE } from './fixtures/sources';

export const AUTOSAVE_DELAY_MS = 500;

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes and providers on fake services, under fake timers. */
export async function renderApp(services, initialUrl = '/') {
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await advanceTime();
  return services;
}

export function createServices(rows = {}) {
  return createFakeServices(createMemoryStorage(rows));
}

export function launchApp(rows = {}, initialUrl = '/') {
  return renderApp(createServices(rows), initialUrl);
}

/** Opens Create with a stored draft. The default is the bakery source as a casual thread. */
export function launchWithDraft(draftOverrides = {}, rows = {}) {
  return launchApp({
    draft: createDraft({ sourceText: BAKERY_SOURCE, ...draftOverrides }),
    ...rows,
  });
}

export async function launchResult(draftOverrides = {}, rows = {}) {
  const services = await launchWithDraft(draftOverrides, rows);
  await pressButton('Generate');
  return services;
}

export async function sendAppToBackground() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    await act(async () => listener('background'));
  }
}

/** Ends the process as the system does, then launches on the same storage. */
export async function restartApp({ storage }) {
  await sendAppToBackground();
  screen.unmount();
  jest.clearAllTimers();
  return renderApp(createFakeServices(storage));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export const getButton = (name) => screen.getByRole('button', { name });
export const pressButton = (name) => pressElement(getButton(name));
export const selectOption = (name) => pressElement(screen.getByRole('radio', { name }));
export const openTab = (name) => pressElement(screen.getByRole('tab', { name }));

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export const getSourceText = () => screen.getByLabelText('Source text').props.value;

/** Returns the body of the output on screen, as the Copy button delivers it. */
export async function copyBody(services) {
  await pressButton('Copy');
  return services.state.clipboardText;
}

/** Replaces the text of one section through the editor, starting and ending on Result. */
export async function editSection(sectionName, text) {
  await pressButton(`Edit ${sectionName}`);
  await typeText('Section text', text);
  await pressButton('Done');
}

export { fireEvent, screen };
