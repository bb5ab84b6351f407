import { parseSource } from '../../parse/parseSource';
import {
  isFullReplacement,
  isValidSource,
  limitSourceText,
  MAX_SOURCE_LENGTH,
} from '../sourceLimit';

const SOURCE = 'The kiln takes nine hours to cool, so we fire it overnight.';

function formatTime(seconds) {
  return new Date(seconds * 1000).toISOString().slice(11, 19);
}

const CUE_FORMATS = {
  SRT: (index, text) =>
    `${index + 1}\n${formatTime(index)},000 --> ${formatTime(index + 1)},000\n${text}\n`,
  'VTT with voices': (index, text) =>
    `${formatTime(index)}.000 --> ${formatTime(index + 1)}.000\n<v ${index % 2 ? 'Ana' : 'Tom'}>${text}</v>\n`,
  timestamps: (index, text) =>
    `[${formatTime(index)} - ${formatTime(index + 1)}]\n${text}`,
};

function createTranscript(formatCue, cueCount) {
  return Array.from({ length: cueCount }, (_, index) =>
    formatCue(index, `We, um, fired pot ${index}.`)
  ).join('\n');
}

describe('isValidSource', () => {
  test.each([
    [19, false],
    [20, true],
    [20_000, true],
    [20_001, false],
  ])('%i characters after trimming gives %s', (length, expected) => {
    expect(isValidSource(`  ${'a'.repeat(length)}\n`)).toBe(expected);
  });
});

describe('limitSourceText', () => {
  test('only normalises line endings and the BOM within the limit', () => {
    expect(limitSourceText('', '\ufeffa \r\nb\rc')).toEqual({
      text: 'a \nb\nc',
      isTrimmed: false,
      isTimingRemoved: false,
    });
  });

  test('cuts a 2 MB replacement at the limit', () => {
    expect(limitSourceText('', 'a'.repeat(2_000_000))).toEqual({
      text: 'a'.repeat(MAX_SOURCE_LENGTH),
      isTrimmed: true,
      isTimingRemoved: false,
    });
  });

  test('cuts the insertion and not the text after it', () => {
    const { text } = limitSourceText('start end', `start ${'x'.repeat(30_000)}end`);
    expect(text).toBe(`start ${'x'.repeat(MAX_SOURCE_LENGTH - 9)}end`);
  });

  test('ignores a keystroke in a full source', () => {
    const previousText = 'ab'.repeat(MAX_SOURCE_LENGTH / 2);
    expect(limitSourceText(previousText, `x${previousText}`).text).toBe(previousText);
  });

  test.each(['👩‍👩‍👧', '🇬🇧', 'e\u0301', '👍🏽'])('does not split %s', (grapheme) => {
    const prefix = 'a'.repeat(MAX_SOURCE_LENGTH - grapheme.length + 1);
    expect(limitSourceText('', prefix + grapheme).text).toBe(prefix);
  });

  test('does not split an existing emoji that shares a surrogate with the insertion', () => {
    const prefix = 'a'.repeat(MAX_SOURCE_LENGTH - 2);
    expect(limitSourceText(`${prefix}😀`, `${prefix}😁😀`).text).toBe(`${prefix}😀`);
  });

  test('cuts at the same character with a BOM and CRLF', () => {
    const text = `${SOURCE}\n`.repeat(400);
    expect(limitSourceText('', `\ufeff${text.replace(/\n/g, '\r\n')}`)).toEqual(
      limitSourceText('', text)
    );
  });

  describe.each(Object.entries(CUE_FORMATS))('with %s over the limit', (_, formatCue) => {
    const transcript = createTranscript(formatCue, 590);

    test('removes the timing instead of the speech', () => {
      const { text, ...flags } = limitSourceText('', transcript);
      expect(flags).toEqual({ isTrimmed: false, isTimingRemoved: true });
      expect(text).not.toMatch(/\d:\d\d/);
    });

    test('leaves text that parses to the same blocks', () => {
      const { text } = limitSourceText('', transcript);
      expect(parseSource(text).blocks).toEqual(parseSource(transcript).blocks);
    });

    test('cuts speech that is still too long', () => {
      const result = limitSourceText('', createTranscript(formatCue, 3000));
      expect(result).toMatchObject({ isTrimmed: true, isTimingRemoved: true });
      expect(result.text).toHaveLength(MAX_SOURCE_LENGTH);
    });

    test('keeps the text before the insertion', () => {
      const { text } = limitSourceText(`${SOURCE}\n`, `${SOURCE}\n${transcript}`);
      expect(parseSource(text).blocks[0].sentences).toEqual([SOURCE]);
    });
  });
});

describe('isFullReplacement', () => {
  test.each([
    ['deleting everything', SOURCE, '', true],
    ['typing over everything', SOURCE, 'T', true],
    ['pasting text with the same first word and period', SOURCE, 'The glaze ran.', true],
    ['deleting one character', SOURCE, SOURCE.slice(0, -1), false],
    ['appending text', SOURCE, `${SOURCE} It cracked.`, false],
    ['replacing half of the text', SOURCE, 'The kiln takes nine hours to heat.', false],
    ['deleting an invalid source', 'Too short', '', false],
  ])('%s', (_, previousText, nextText, expected) => {
    expect(isFullReplacement(previousText, nextText)).toBe(expected);
  });
});
