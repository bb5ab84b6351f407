import { parseSource } from '../parseSource';
import { parseSentences } from './helpers';

const getTurns = (text) =>
  parseSource(text).blocks.map(({ speaker, sentences }) => [speaker, ...sentences]);
const [FIRST, SECOND] = [
  'Check the chain before every ride.',
  'A dry chain wears out fast.',
];

describe('speakers in a timed transcript', () => {
  test.each([
    ['bold labels', `[00:01] **Ana:** ${FIRST}\n[00:04] **Tom:** ${SECOND}`],
    ['voice tags', `00:00:01 <v Ana>${FIRST}\n00:00:04 <v Tom>${SECOND}`],
    ['bold timestamps', `**0:01** · Ana: ${FIRST}\n**0:04** · Tom: ${SECOND}`],
  ])('reads %s', (_, text) => {
    expect(getTurns(text)).toEqual([
      ['Ana', FIRST],
      ['Tom', SECOND],
    ]);
  });

  test('tells unnamed speakers apart', () => {
    const [[firstSpeaker], [secondSpeaker]] = getTurns(
      `0:01\n>> ${FIRST}\n0:04\n>> ${SECOND}`
    );
    expect(firstSpeaker).not.toBe(secondSpeaker);
  });

  test('keeps the text of a link', () => {
    const text = `[00:01] Check [the chain](https://example.org/chain) before every ride.\n[00:04] ${SECOND}`;
    expect(parseSource(text).blocks[0].sentences[0]).toBe(FIRST);
  });
});

describe('speech in a note', () => {
  const DICTATION =
    'so i took the wheel off and then i found a thorn in the tyre '.repeat(12);

  test('dictation under a Markdown title gets sentence breaks', () => {
    expect(parseSource(`# Punctures\n\n${DICTATION}`)).toMatchObject({
      title: 'Punctures',
      hasInferredBreaks: true,
    });
  });

  test('bulleted caption lines are joined into sentences', () => {
    const text = '* Check the chain before the\n* first long ride.\n'.repeat(12);
    expect(parseSource(text).blocks[0].sentences[0]).toBe(
      'Check the chain before the first long ride.'
    );
  });

  test('lowercase bullet notes stay a list', () => {
    const text = '* check the chain\n* pump both tyres\n'.repeat(12);
    expect(parseSource(text).blocks).toHaveLength(24);
  });

  test('chapter times in front matter are not read as speech', () => {
    const text =
      '---\ntitle: Bike care\ndescription: |\n  0:00 Intro\n  1:45 Chains\n  3:10 Brakes\n---\n0:01\nCheck the chain before a ride.\n0:04\nOil the links after rain.';
    expect(parseSource(text)).toMatchObject({
      title: 'Bike care',
      blocks: [
        { sentences: ['Check the chain before a ride.', 'Oil the links after rain.'] },
      ],
    });
  });
});

test('a speaker label may end with a degree', () => {
  const text = '**Ana Lee, PhD:** Check the chain.\n\n**Ana Lee, PhD:** Oil the links.';
  expect(parseSource(text).blocks[0]).toMatchObject({
    speaker: 'Ana Lee, PhD',
    sentences: ['Check the chain.'],
  });
});

test('a capital letter in punctuated captions marks a missing period', () => {
  const text = '1\n00:00:01,000 --> 00:00:09,000\nCheck the chain\nIt wears out fast.';
  expect(parseSource(text).blocks[0].sentences).toEqual([
    'Check the chain.',
    'It wears out fast.',
  ]);
});

test('a hashtag does not make a transcript an earlier post', () => {
  const text = '>> Um, check the chain.\n>> Why?\n>> It wears out. #bikes';
  expect(parseSource(text).sourceKind).toBe('speaker_transcript');
});

test('removes a bracketed link to a time in the video', () => {
  const text = 'Salt ruins a chain. [[00:01:04](https://example.org/v?t=64s)]';
  expect(parseSentences(text)).toEqual(['Salt ruins a chain.']);
});
