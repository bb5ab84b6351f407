import {
  advanceTime,
  editSection,
  getButton,
  launchResult,
  openTab,
  pressButton,
  pressElement,
  screen,
  sendAppToBackground,
} from '../renderApp';

const COUNTDOWN_MS = 3000;

async function launchTeleprompter() {
  const services = await launchResult({ format: 'video_script' });
  await editSection('beat 2', 'The edited setup.');
  await pressButton('Rehearse');
  return services;
}

test('a countdown precedes the script', async () => {
  await launchTeleprompter();
  expect(screen.getByRole('timer')).toHaveTextContent('3');
  await advanceTime(COUNTDOWN_MS);
  expect(screen.queryByRole('timer')).toBeNull();
});

test('the setup beat is current from 0:03', async () => {
  await launchTeleprompter();
  await advanceTime(COUNTDOWN_MS + 2900);
  expect(screen.getByText('The edited setup.')).not.toBeSelected();
  await advanceTime(100);
  expect(screen.getByText('The edited setup.')).toBeSelected();
});

test('Pause stops the clock and Resume continues it', async () => {
  await launchTeleprompter();
  await advanceTime(COUNTDOWN_MS + 5000);
  await pressButton('Pause');
  await advanceTime(10_000);
  await pressButton('Resume');
  await advanceTime(1000);
  expect(screen.getByText('0:06 / 0:45')).toBeVisible();
});

test('leaving the foreground pauses', async () => {
  await launchTeleprompter();
  await sendAppToBackground();
  expect(getButton('Resume')).toBeVisible();
});

test('Restart returns to the countdown', async () => {
  await launchTeleprompter();
  await advanceTime(COUNTDOWN_MS + 5000);
  await pressButton('Restart');
  expect(screen.getByRole('timer')).toHaveTextContent('3');
});

test('the clock stops at 45 seconds', async () => {
  await launchTeleprompter();
  await advanceTime(COUNTDOWN_MS + 50_000);
  expect(screen.getByText('0:45 / 0:45')).toBeVisible();
  expect(getButton('Go again')).toBeVisible();
});

test('the screen is kept awake until the teleprompter closes', async () => {
  const { state } = await launchTeleprompter();
  expect(state.isKeepAwakeEnabled).toBe(true);
  await pressButton('Close');
  expect(state.isKeepAwakeEnabled).toBe(false);
});

test('a saved script can be rehearsed', async () => {
  await launchResult({ format: 'video_script' });
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Clear source');
  await openTab('Library');
  await pressElement(screen.getByTestId('output-row'));
  await pressButton('Rehearse');
  expect(screen.getByText('0:00 / 0:45')).toBeVisible();
});
