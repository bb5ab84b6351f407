import { act } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FORMATS } from '@/engine';
import { createDraft } from '../fakes/createDraft';
import { createSavedOutput, createSavedOutputs } from '../fakes/createSavedOutput';
import { BAKERY_SOURCE } from '../fixtures/sources';
import {
  advanceTime,
  fireEvent,
  launchApp,
  launchResult,
  openTab,
  pressButton,
  screen,
} from '../renderApp';

const SAVED_OUTPUT = createSavedOutput();

function expectLabelledControls() {
  const controls = screen.root.findAll(
    ({ type, props }) => type === 'View' && props.onClick && props.accessible
  );
  expect(controls.length).toBeGreaterThan(0);
  for (const { props } of controls) {
    expect(props).toMatchObject({
      role: expect.any(String),
      accessibilityLabel: expect.stringMatching(/\S/),
    });
  }
}

test.each([
  '/',
  '/source',
  '/sentences',
  '/edit',
  '/rehearse',
  '/library',
  '/settings',
  `/saved/${SAVED_OUTPUT.id}`,
])('every control on %s has a role and a label', async (url) => {
  const draft = createDraft({ sourceText: BAKERY_SOURCE, format: 'video_script' });
  await launchApp({ draft, outputs: [SAVED_OUTPUT] }, url);
  expectLabelledControls();
});

test.each(FORMATS)(
  'every control of the %s view has a role and a label',
  async (format) => {
    await launchResult({ format });
    expectLabelledControls();
  }
);

test('the tab bar reports the selected tab', async () => {
  await launchApp();
  await openTab('Library');
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Library');
});

test('the tab bar hides for the keyboard', async () => {
  const keyboardMock = jest.mocked(useKeyboardState);
  const originalImplementation = keyboardMock.getMockImplementation();
  keyboardMock.mockImplementation((selector) =>
    selector({ isVisible: true, height: 300 })
  );
  await launchApp();
  keyboardMock.mockImplementation(originalImplementation);
  expect(screen.queryByRole('tab')).toBeNull();
});

test.each([
  ['Copy', 'Copied'],
  ['Next take', 'Take 2'],
])('%s is announced', async (buttonName, expectedAnnouncement) => {
  await launchResult();
  await pressButton(buttonName);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expectedAnnouncement
  );
});

test.each([
  ['Next take', 'selection'],
  ['Copy', 'success'],
  ['Save', 'success'],
])('%s triggers a %s haptic', async (buttonName, expectedHaptic) => {
  const { state } = await launchResult();
  await pressButton(buttonName);
  expect(state.haptics).toEqual([expectedHaptic]);
});

test('a full library triggers a warning haptic', async () => {
  const { state } = await launchResult({}, { outputs: createSavedOutputs(200) });
  await pressButton('Save');
  expect(state.haptics).toEqual(['warning']);
});

test('an open sheet hides the screen from screen readers', async () => {
  await launchResult();
  await pressButton('More options');
  expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
});

test("the platform's back action closes the sheet, not the screen", async () => {
  const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await launchResult();
  await pressButton('More options');
  if (Platform.OS === 'android') act(() => void listenerSpy.mock.lastCall[1]());
  else fireEvent(screen.getByLabelText('More options'), 'accessibilityEscape');
  await advanceTime();
  expect(screen.queryByText('Save all six')).toBeNull();
  expect(screen).toHavePathname('/result');
});
