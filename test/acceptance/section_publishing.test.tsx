import { createSavedOutput } from '../fakes/createSavedOutput';
import {
  copyBody,
  editSection,
  fireEvent,
  getButton,
  launchApp,
  launchResult,
  openTab,
  pressButton,
  pressElement,
  restartApp,
  screen,
} from '../renderApp';

test('a copied post retains its number', async () => {
  const { state } = await launchResult();
  await editSection('post 2', 'Second post.');
  await pressButton('Copy post 2');
  expect(state.clipboardText).toMatch(/^2\/\d+ Second post\.$/);
});

test.each([
  ['carousel', 'slide 1'],
  ['video_script', 'beat 1'],
  ['newsletter', 'subject'],
])('a copied section of a %s has no label', async (format, sectionName) => {
  const { state } = await launchResult({ format });
  await editSection(sectionName, 'Only this text.');
  await pressButton(`Copy ${sectionName}`);
  expect(state.clipboardText).toBe('Only this text.');
});

test('swiping the carousel selects the slide to copy', async () => {
  await launchResult({ format: 'carousel' });
  fireEvent.scroll(screen.getByTestId('slide-pager'), {
    nativeEvent: { contentOffset: { x: 450 } },
  });
  expect(getButton('Copy slide 2')).toBeVisible();
});

test('a copied post stays ticked after a restart', async () => {
  const services = await launchResult();
  await pressButton('Copy post 1');
  await restartApp(services);
  await pressButton('Generate');
  expect(screen.getByLabelText(/, copied$/)).toHaveAccessibleName(/^1\//);
});

test('a failed copy adds no tick', async () => {
  const services = await launchResult();
  services.failMethod('writeText');
  await pressButton('Copy post 1');
  expect(screen.queryByLabelText(/, copied$/)).toBeNull();
});

test('a post copied on Saved Detail stays ticked after a restart', async () => {
  const services = await launchApp(
    { outputs: [createSavedOutput({ format: 'thread' })] },
    '/library'
  );
  await pressElement(screen.getByTestId('output-row'));
  await pressButton('Copy post 1');
  await restartApp(services);
  await openTab('Library');
  await pressElement(screen.getByTestId('output-row'));
  expect(screen.getByLabelText(/, copied$/)).toBeVisible();
});

test('Send as text hands over one post', async () => {
  const { state } = await launchResult();
  await pressButton('Send post 2 as text');
  await pressButton('Copy post 2');
  expect(state.sharedTexts).toEqual([state.clipboardText]);
});

test('Send as text hands over a whole professional post', async () => {
  const services = await launchResult({ format: 'pro_post' });
  await pressButton('Send post as text');
  expect(services.state.sharedTexts).toEqual([await copyBody(services)]);
});

test('a post copied on Result after Save is ticked in the saved output', async () => {
  const { storage } = await launchResult();
  await pressButton('Save');
  await pressButton('Copy post 2');
  expect(storage.rows.outputs[0].copiedIndexes).toEqual([1]);
});
