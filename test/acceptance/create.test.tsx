import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/theme';
import { createDraft } from '../fakes/createDraft';
import { createSavedOutput } from '../fakes/createSavedOutput';
import {
  BAKERY_SOURCE,
  LONG_SOURCE,
  MEDIUM_SOURCE,
  SHORT_SOURCE,
} from '../fixtures/sources';
import {
  advanceTime,
  AUTOSAVE_DELAY_MS,
  fireEvent,
  getButton,
  getSourceText,
  launchApp,
  launchWithDraft,
  pressButton,
  pressElement,
  restartApp,
  screen,
  selectOption,
  sendAppToBackground,
  typeText,
} from '../renderApp';

describe('draft', () => {
  test('is written once after typing pauses', async () => {
    const { storage } = await launchWithDraft();
    for (const suffix of ['a', 'ab', 'abc'])
      await typeText('Source text', BAKERY_SOURCE + suffix);
    expect(storage.calls).not.toContain('saveDraft');

    await advanceTime(AUTOSAVE_DELAY_MS);
    expect(storage.calls.filter((name) => name === 'saveDraft')).toHaveLength(1);
  });

  test('is written at once when the app leaves the foreground', async () => {
    const { storage } = await launchApp();
    await typeText('Source text', SHORT_SOURCE);
    await sendAppToBackground();
    expect(storage.rows.draft.sourceText).toBe(SHORT_SOURCE);
  });

  test('survives a restart with its options', async () => {
    const services = await launchApp();
    await typeText('Source text', SHORT_SOURCE);
    await selectOption('Carousel');
    await restartApp(services);
    expect(getSourceText()).toBe(SHORT_SOURCE);
    expect(screen.getByRole('radio', { name: 'Carousel' })).toBeChecked();
  });
});

describe('source limit', () => {
  test('a long paste is cut at 20,000 characters with a notice', async () => {
    await launchApp();
    await typeText('Source text', LONG_SOURCE.repeat(10));
    expect(getSourceText()).toHaveLength(20_000);
    expect(screen.getByText('Trimmed to 20,000 characters')).toBeOnTheScreen();
  });

  test('a paste before existing text never cuts that text', async () => {
    await launchWithDraft();
    await typeText('Source text', LONG_SOURCE.repeat(10) + BAKERY_SOURCE);
    expect(getSourceText().slice(-BAKERY_SOURCE.length)).toBe(BAKERY_SOURCE);
  });

  test('the count turns to a warning near the limit', async () => {
    await launchWithDraft({ sourceText: LONG_SOURCE.repeat(10).slice(0, 19_000) });
    const { style } = screen.getByText('19,000 / 20,000').props;
    expect(StyleSheet.flatten(style).color).toBe(COLORS.warning);
  });
});

describe('replacing the source', () => {
  test('Paste fills an empty source from the clipboard', async () => {
    const { state } = await launchApp();
    state.clipboardText = SHORT_SOURCE;
    await pressButton('Paste');
    expect(getSourceText()).toBe(SHORT_SOURCE);
  });

  test('an empty clipboard replaces nothing', async () => {
    await launchWithDraft();
    await pressButton('Edit in full screen');
    await pressButton('Paste');
    expect(getSourceText()).toBe(BAKERY_SOURCE);
    expect(screen.getByText("There's no text on the clipboard")).toBeOnTheScreen();
  });

  test('the example produces a preview', async () => {
    await launchApp();
    await pressButton('Try an example');
    expect(screen.getByTestId('preview')).toHaveTextContent(/\d+% your words/);
  });

  test("the toast's Undo restores a cleared source", async () => {
    await launchWithDraft();
    await pressButton('Clear source');
    await pressElement(screen.getByLabelText('Undo'));
    expect(getSourceText()).toBe(BAKERY_SOURCE);
  });

  test('Undo survives a restart', async () => {
    const services = await launchWithDraft();
    await pressButton('Clear source');
    await restartApp(services);
    await pressButton('Undo source change');
    expect(getSourceText()).toBe(BAKERY_SOURCE);
  });

  test('overwriting the whole field offers Undo', async () => {
    await launchWithDraft();
    await typeText('Source text', SHORT_SOURCE);
    await pressButton('Undo source change');
    expect(getSourceText()).toBe(BAKERY_SOURCE);
  });

  test('a second Undo restores text typed after the replacement', async () => {
    await launchWithDraft();
    await pressButton('Clear source');
    await typeText('Source text', SHORT_SOURCE);
    await pressButton('Undo source change');
    await pressButton('Undo source change');
    expect(getSourceText()).toBe(SHORT_SOURCE);
  });

  test('Undo restores the draft that a remix replaced', async () => {
    const output = createSavedOutput();
    await launchApp(
      { outputs: [output], draft: createDraft({ sourceText: BAKERY_SOURCE }) },
      `/saved/${output.id}`
    );
    await pressButton('Remix');
    await pressButton('Undo source change');
    expect(getSourceText()).toBe(BAKERY_SOURCE);
    expect(screen.queryByText('Remixing')).toBeNull();
  });

  test("the Remixing banner's Clear empties the source", async () => {
    const output = createSavedOutput();
    await launchWithDraft({ remixOfId: output.id }, { outputs: [output] });
    await pressButton('Clear');
    expect(getSourceText()).toBe('');
    expect(screen.queryByText('Remixing')).toBeNull();
  });
});

describe('notices', () => {
  test.each([
    [
      '0:01\nWater the bed deeply.\n0:05\nThen cover the soil.\n0:09\nCome back on Friday.',
      /^Read as a transcript\. Timestamps removed\./,
    ],
    [
      MEDIUM_SOURCE.toLowerCase().replace(/[.,]/g, '').replace(/\n+/g, ' '),
      /Sentence breaks were guessed\./,
    ],
    [
      'Los huertos pequeños son más fáciles de regar. Empieza con una sola cama de cultivo.',
      /Not in English/,
    ],
  ])('source %# says how it was read', async (sourceText, expectedNotice) => {
    await launchWithDraft({ sourceText });
    expect(screen.getByText(expectedNotice)).toBeVisible();
  });

  test('plain prose has no notice', async () => {
    await launchWithDraft({ sourceText: MEDIUM_SOURCE });
    expect(screen.queryByText(/^Read as/)).toBeNull();
  });

  test('a source with no usable sentence says so and disables Generate', async () => {
    await launchWithDraft({ sourceText: '🍞'.repeat(30) });
    expect(screen.getByText(/^No usable sentences/)).toBeVisible();
    expect(getButton('Generate')).toBeDisabled();
  });
});

test('a double tap on Generate pushes one screen', async () => {
  await launchWithDraft();
  const generateButton = getButton('Generate');
  fireEvent.press(generateButton);
  await pressElement(generateButton);
  await pressButton('Back');
  expect(screen).toHavePathname('/');
});

test('a keystroke is analysed only after typing pauses', async () => {
  await launchWithDraft({ sourceText: SHORT_SOURCE });
  await typeText('Source text', `${SHORT_SOURCE} Try it.`);
  expect(getButton('1 sentence')).toBeVisible();
  await advanceTime(300);
  expect(getButton('2 sentences')).toBeVisible();
});
