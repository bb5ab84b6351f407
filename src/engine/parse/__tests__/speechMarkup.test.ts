import { parseSource } from '../parseSource';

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
