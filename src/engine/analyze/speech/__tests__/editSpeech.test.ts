import { analyzeSource } from '../../analyzeSource';
import { splitRunOn } from '../splitRunOn';
import { tightenSentence } from '../tightenSentence';

const analyzeCaption = (speech) =>
  analyzeSource(`1\n00:00:01,000 --> 00:00:09,000\n${speech}`);
const getSentenceTexts = (speech) =>
  analyzeCaption(speech).sentences.map(({ text }) => text);

describe('tightenSentence', () => {
  test.each([
    ['And so the chain wears out.', 'The chain wears out.'],
    ['But yeah, the chain wears out.', 'But the chain wears out.'],
    ['Because the chain wears out.', 'The chain wears out.'],
    ['I think most riders skip the oil.', 'Most riders skip the oil.'],
    ['The chain basically wears out.', 'The chain wears out.'],
    ['You kind of feel the chain slip.', 'You feel the chain slip.'],
    ['Wipe it with like a dry rag.', 'Wipe it with a dry rag.'],
    ["You're gonna need a rag and stuff like that.", "You're going to need a rag."],
    ["It's the, it's a cheap fix.", "It's a cheap fix."],
  ])('tightens "%s"', (sentence, expected) => {
    expect(tightenSentence(sentence)).toBe(expected);
  });

  test.each([
    'So many riders skip the oil.',
    'Because the chain is dry, it squeaks.',
    'I think the chain lasts 2,000 miles.',
    'I rode for like 25 minutes.',
    'Basically all chains stretch.',
    'The chain is not really dry.',
    'This kind of chain feels like a rope.',
    'You need some kind of a rag.',
    'I knew where I was, I just felt lost.',
    'She said "it basically works" and left.',
  ])('keeps "%s"', (sentence) => {
    expect(tightenSentence(sentence)).toBe(sentence);
  });
});

describe('splitRunOn', () => {
  const CLAUSE =
    'you ride through a whole winter of rain and salt without a single clean';
  const SEQUEL = 'you end up replacing the chain and the cassette in the spring.';

  test('splits two independent clauses at their conjunction', () => {
    expect(splitRunOn(`Often ${CLAUSE}, but ${SEQUEL}`)).toEqual([
      `Often ${CLAUSE}.`,
      `But ${SEQUEL}`,
    ]);
  });

  test('keeps a clause under the condition that governs it', () => {
    expect(splitRunOn(`If ${CLAUSE}, and ${SEQUEL}`)).toHaveLength(1);
  });
});

describe('editSpeech', () => {
  test('removes a sentence that only acknowledges', () => {
    expect(
      getSentenceTexts("Oil the chain. That's a great point. Wipe the rims.")
    ).toEqual(['Oil the chain.', 'Wipe the rims.']);
  });

  test('keeps a source that has only acknowledgements', () => {
    expect(getSentenceTexts('Exactly. Totally.')).toEqual(['Exactly.', 'Totally.']);
  });

  test('keeps a long quotation verbatim', () => {
    const quotation = `"${'And so the chain basically wears out. '.repeat(8).trim()}"`;
    expect(getSentenceTexts(`She said ${quotation}`).join(' ')).toBe(
      `She said ${quotation}`
    );
  });

  test('leaves written text unchanged', () => {
    const sentence = 'And so the chain basically wears out.';
    expect(analyzeSource(sentence).sentences[0].text).toBe(sentence);
  });

  test('recognises an unlabelled transcript by its sentence openings', () => {
    expect(
      analyzeSource('So you oil the chain. The rims stay dry. '.repeat(10)).isSpeech
    ).toBe(true);
  });
});

describe('inferred breaks', () => {
  const CLEAR_SPEECH =
    "it's a very cheap fix so you can do it at home but it takes a bit of time ";
  const UNCLEAR_SPEECH =
    'salt ruins chains grit ruins rims rust follows both riders blame weather shops blame riders ';
  const getQuality = (speech, word) =>
    analyzeCaption(speech).units.find(({ text }) => text.includes(word)).quality;

  test('makes a sentence with uncertain breaks a last resort', () => {
    expect(
      getQuality(CLEAR_SPEECH.repeat(12) + UNCLEAR_SPEECH + CLEAR_SPEECH, 'grit')
    ).toBeLessThan(0.31);
  });

  test('keeps the quality of a sentence with certain breaks', () => {
    expect(getQuality(CLEAR_SPEECH.repeat(12), 'cheap')).toBeGreaterThan(0.7);
  });

  test('keeps an uncertain sentence of a short dictation available', () => {
    expect(getQuality(UNCLEAR_SPEECH + CLEAR_SPEECH, 'grit')).toBeGreaterThan(0.31);
  });
});

describe('fluency', () => {
  const getFlaw = (speech) =>
    analyzeCaption(`Oil the chain weekly. ${speech}`).units[1].ratings.flaw;
  const FLUENT_SENTENCE = 'A dry chain wears out the cassette within a season.';

  test.each([
    ['a restart', 'A dry chain wears out the of cassette within a season.'],
    ['a missing verb', 'Bad news for riders with dry chains and worn cassettes.'],
    ['a missing subject', 'Can wear out the cassette within a season.'],
    ['a missing main clause', 'When a dry chain wears out the cassette within a season.'],
    [
      'an address to the other speaker',
      'You replaced the cassette and the chain last season.',
    ],
    [
      'a reference to the recording',
      'A dry chain wears out the cassette here on the screen.',
    ],
  ])('raises the flaw rating of a sentence with %s', (_, sentence) => {
    expect(getFlaw(sentence)).toBeGreaterThan(getFlaw(FLUENT_SENTENCE));
  });
});
