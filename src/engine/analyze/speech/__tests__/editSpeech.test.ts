import { analyzeSource } from '../../analyzeSource';
import { MIN_SELECTABLE_QUALITY } from '../../quality';
import { removeAbandonedStart } from '../removeAbandonedStart';
import { removeVocatives } from '../removeVocatives';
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
    ['You gotta wipe the rims.', 'You have to wipe the rims.'],
    ['You kinda feel the chain slip.', 'You feel the chain slip.'],
    ['It wears out, right, because it is dry.', 'It wears out, because it is dry.'],
    ['Take a rag or whatever, and wipe it.', 'Take a rag, and wipe it.'],
    ["It slips and like it's noisy too.", "It slips and it's noisy too."],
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
    "It's like going uphill in the wrong gear.",
    "It slips, but like we've seen before, oil helps.",
    'Look left, right, so you see the traffic.',
  ])('keeps "%s"', (sentence) => {
    expect(tightenSentence(sentence)).toBe(sentence);
  });
});

describe('removeAbandonedStart', () => {
  test.each([
    ['It was just, we had no oil left.', 'We had no oil left.'],
    ['I had, so I bought a new chain.', 'I bought a new chain.'],
    [
      'But when you, once you ride to work daily, it wears.',
      'But once you ride to work daily, it wears.',
    ],
  ])('shortens "%s"', (sentence, expected) => {
    expect(removeAbandonedStart(sentence)).toBe(expected);
  });

  test.each([
    'It is, I think, too late for oil.',
    'That is, we had no oil left.',
    "It's like, we had no oil left.",
    'It was not, it was a new chain.',
    'If you are, you need a new chain.',
  ])('keeps "%s"', (sentence) => {
    expect(removeAbandonedStart(sentence)).toBe(sentence);
  });
});

describe('removeVocatives', () => {
  test.each([
    ['Ana, one thing matters most.', 'One thing matters most.'],
    ['I agree with you, Ana.', 'I agree with you.'],
    ['I think, Ana, we need more oil.', 'I think, we need more oil.'],
  ])('shortens "%s"', (sentence, expected) => {
    expect(removeVocatives(sentence, ['Ana'])).toBe(expected);
  });

  test("finds a name that contains another speaker's", () => {
    expect(removeVocatives('I agree with you, Alice.', ['Al', 'Alice'])).toBe(
      'I agree with you.'
    );
  });

  test.each([
    'Ana, Tom and I rode together.',
    'I rode with my sister, Ana.',
    'Ana, who rides daily, oils it weekly.',
    'Paris, it turns out, is flat.',
    'He said "I agree with you, Ana, it works" and left.',
  ])('keeps "%s"', (sentence) => {
    expect(removeVocatives(sentence, ['Ana'])).toBe(sentence);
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

  test('splits a comma splice', () => {
    expect(
      splitRunOn('I ride to work on most days, it takes about twenty minutes.')
    ).toEqual(['I ride to work on most days.', 'It takes about twenty minutes.']);
  });

  test.each([
    'The riders on our street in winter, they are the ones with fenders.',
    "It is not the rain on the road, it's the salt in the water.",
    'I thought to myself on the way home, I can fix this chain alone.',
    'It broke down and on the way home, we bought a new chain for it.',
  ])('keeps the comma in "%s"', (sentence) => {
    expect(splitRunOn(sentence)).toEqual([sentence]);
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

  test('removes the name of the speaker who is addressed', () => {
    const { sentences } = analyzeSource(
      'Ana Lee: Oil the chain.\nTom: Ana, you also wipe the rims.\nAna Lee: I do that weekly.'
    );
    expect(sentences[1].text).toBe('You also wipe the rims.');
  });

  test('removes the date and the site from the title of a video', () => {
    const text =
      '2024-05-01T09:30:00Z - Bike care - YouTube\nTranscript\nOil the chain.\nWipe the rims.';
    expect(analyzeSource(text).titleUnit.text).toBe('Bike care');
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
    ).toBeLessThan(MIN_SELECTABLE_QUALITY);
  });

  test('keeps the quality of a sentence with certain breaks', () => {
    expect(getQuality(CLEAR_SPEECH.repeat(12), 'cheap')).toBeGreaterThan(0.7);
  });

  test('keeps an uncertain sentence of a short dictation available', () => {
    expect(getQuality(UNCLEAR_SPEECH + CLEAR_SPEECH, 'grit')).toBeGreaterThan(
      MIN_SELECTABLE_QUALITY
    );
  });
});

describe('garbled sentences', () => {
  const getQuality = (sentence) =>
    analyzeCaption('Oil the chain weekly. '.repeat(20) + sentence).units.at(-1).quality;

  test.each([
    ['no terminator', 'The chain wears out before the cassette does'],
    ['a cut at a comma', 'You wipe your, a dry rag works best.'],
    ['a restart at a comma', 'The chain needs to, chain needs fresh oil.'],
    ['a wrong article', 'The chain is a expensive part.'],
    ['a clause after a preposition', "It is a part of it's wearing the cassette."],
    ['an unmarked sentence start', "The chain needs oil in May It's cheap."],
    ['a filler "like"', 'The chain wears out, like it needs fresh oil.'],
    [
      'over 34 words',
      `The chain ${'runs over many small sharp steel teeth every day and '.repeat(4)}wears out.`,
    ],
  ])('makes a sentence with %s a last resort', (_, sentence) => {
    expect(getQuality(sentence)).toBeLessThan(MIN_SELECTABLE_QUALITY);
  });

  test.each([
    'A worn chain is a one-way ticket to a new cassette.',
    'Use a light oil, like the one for sewing machines.',
    'When you ride, you ride on a clean chain.',
  ])('keeps the quality of "%s"', (sentence) => {
    expect(getQuality(sentence)).toBe(1);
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

test('a long text with no paragraphs needs fewer spoken openings to be speech', () => {
  const passage = `So you oil the chain. ${'The rims stay dry. '.repeat(6)}`;
  expect(analyzeSource(passage.repeat(10)).isSpeech).toBe(true);
});
