import { parseSource } from '../parseSource';
import { describeBlocks, parseSentences } from './helpers';

const EXPECTED_SENTENCES = [
  'Check the chain before every long ride.',
  'A dry chain wears out fast.',
];
const [FIRST, SECOND] = EXPECTED_SENTENCES;

const parseSpeech = (speech) =>
  parseSentences(`1\n00:00:01,000 --> 00:00:09,000\n${speech}`);

describe('transcript layouts', () => {
  test.each([
    [
      'timestamp lines',
      `Search transcript\n0:01\n${FIRST}\n0:04\n${SECOND}`,
      'timed_transcript',
    ],
    [
      'bracketed timestamps',
      `[00:00:01] ${FIRST}\n[00:00:04] ${SECOND}`,
      'timed_transcript',
    ],
    [
      'time ranges',
      `[00:01.000 --> 00:04.000]  ${FIRST}\n[00:04.000 --> 00:06.000]  ${SECOND}`,
      'timed_transcript',
    ],
    [
      'duration lines',
      `0:01\n1 second\n${FIRST}\n0:04\n4 seconds\n${SECOND}`,
      'timed_transcript',
    ],
    [
      'names with times',
      `Ana Lee (00:01):\n${FIRST}\n\nTom (00:04):\n${SECOND}`,
      'timed_transcript',
    ],
    [
      'names under times',
      `00:00:01\nAna Lee\n${FIRST}\n00:00:04\nTom\n${SECOND}`,
      'timed_transcript',
    ],
    [
      'SBV',
      `0:00:01.000,0:00:04.000\n${FIRST}\n\n0:00:04.000,0:00:06.000\n${SECOND}`,
      'captions',
    ],
    [
      'VTT with a header and a note',
      `WEBVTT\nKind: captions\n\nNOTE draft\nonly\n\n00:01.000 --> 00:04.000\n${FIRST} ${SECOND}`,
      'captions',
    ],
    [
      'SRT cut inside its first timing line',
      `00 --> 00:00:01,000\n\n2\n00:00:01,000 --> 00:00:04,000\n${FIRST}\n\n3\n00:00:04,000 --> 00:00:06,000\n${SECOND}`,
      'captions',
    ],
    ['role labels', `Host: ${FIRST}\nGuest: ${SECOND}`, 'speaker_transcript'],
    ['bold labels', `**Ana:** ${FIRST}\n\n**Ana:** ${SECOND}`, 'speaker_transcript'],
  ])('reads %s', (_, text, sourceKind) => {
    expect(parseSource(text).sourceKind).toBe(sourceKind);
    expect(parseSentences(text)).toEqual(EXPECTED_SENTENCES);
  });

  test('records the speaker of each turn', () => {
    const { blocks } = parseSource(`Ana: ${FIRST}\nTom: Why?\nAna: ${SECOND}`);
    expect(blocks.map(({ speaker }) => speaker)).toEqual(['Ana', 'Tom', 'Ana']);
  });

  test('reads a chapter title as a heading', () => {
    const text = `0:01\n${FIRST}\n0:04\n${SECOND}\nBrakes\n0:08\n${FIRST}\n0:12\n${SECOND}`;
    expect(describeBlocks(text)[1]).toBe('heading: Brakes');
  });

  test('reads the line above a transcript as its title', () => {
    expect(parseSource(`Bike care\n0:01\n${FIRST}\n0:04\n${SECOND}`).title).toBe(
      'Bike care'
    );
  });

  test('joins punctuated caption lines that a note app made into bullets', () => {
    const lines = `* Check the chain before every ride\n* that you take.\n${`* ${SECOND}\n`.repeat(3)}`;
    expect(parseSentences(`# Bike care\n\n${lines.repeat(5)}`)[0]).toBe(
      'Check the chain before every ride that you take.'
    );
  });

  test('keeps a caption line that is only a number', () => {
    expect(parseSpeech('I bought it in\n2019\nfor very little.')).toEqual([
      'I bought it in 2019 for very little.',
    ]);
  });

  test('keeps a name and colon in the middle of a sentence', () => {
    expect(parseSpeech('I learned one thing in\nFrance: Ride early.')).toEqual([
      'I learned one thing in France: Ride early.',
    ]);
  });

  test('recognises captions without timestamps by their speaker marks', () => {
    expect(parseSentences('>> Um, check the\nchain.\n>> Why?\n>> It wears out.')).toEqual(
      ['Check the chain.', 'Why?', 'It wears out.']
    );
  });
});

describe('disfluencies', () => {
  test.each([
    ['It needs oil, um, and a rag.', 'It needs oil, and a rag.'],
    ['It is a, you know, cheap fix.', 'It is a cheap fix.'],
    ['Yeah, so, I mean, it works.', 'It works.'],
    ['I think I think it works.', 'I think it works.'],
    ['If the chain, if the chain is dry, oil it.', 'If the chain is dry, oil it.'],
    ['You, you need more oil.', 'You need more oil.'],
    ['It is dry, [laughs]; oil it.', 'It is dry; oil it.'],
    ['It is impor-- important.', 'It is important.'],
    ['We were-- I sold the van.', 'I sold the van.'],
    ['It works (audience laughs) well.', 'It works well.'],
    ['That is the trick, right?', 'That is the trick.'],
  ])('cleans "%s"', (speech, expected) => {
    expect(parseSpeech(speech)).toEqual([expected]);
  });

  test.each([
    'When you ride, you ride hard.',
    'We won, we won.',
    'We had had a very very long day.',
    'Do you know the way, or shall I lead?',
    'I like a bike that feels like a friend.',
    'Use a 5 mm key on the 20 20 bolt.',
    'We rode to Walla Walla in June.',
    'She said "um, the the chain" and stopped.',
    'Wir treffen uns um acht, und das ist nicht zu früh.',
  ])('keeps "%s"', (speech) => {
    expect(parseSpeech(speech)).toEqual([speech]);
  });
});

describe('unpunctuated speech', () => {
  test.each([
    [
      'a discourse marker',
      'okay so i ride to work every day but i never clean the bike',
      ['I ride to work every day.', 'But I never clean the bike.'],
    ],
    [
      'a new subject',
      "the chain gets dry very quickly it's the first part to fail",
      ['The chain gets dry very quickly.', "It's the first part to fail."],
    ],
    [
      'a condition',
      'if the chain starts to squeak you need to oil it',
      ['If the chain starts to squeak, you need to oil it.'],
    ],
    [
      'reported speech',
      'after one whole winter i think we need a new chain',
      ['After one whole winter, I think we need a new chain.'],
    ],
    [
      'a relative clause',
      'always wipe off all the oil you put on the chain',
      ['Always wipe off all the oil you put on the chain.'],
    ],
    [
      'a question',
      'so how do you pick the oil so i use a dry one',
      ['How do you pick the oil?', 'I use a dry one.'],
    ],
  ])('punctuates %s', (_, speech, expected) => {
    expect(parseSpeech(speech)).toEqual(expected);
  });

  test.each([
    ['a name', 'we rode from denver to the coast', 'Denver'],
    ['an acronym', 'the gps on my bike stopped working', 'GPS'],
    ['a name of two words', 'we took the bikes to new york by train', 'New York'],
    ['a contraction of "I"', 'the chain is the part i’ve replaced most', 'I’ve'],
  ])('capitalises %s', (_, speech, expected) => {
    expect(parseSpeech(speech).join(' ')).toContain(expected);
  });

  test('leaves a name that is also a common word in lowercase', () => {
    expect(parseSpeech('the oil will mark your new shorts')).toEqual([
      'The oil will mark your new shorts.',
    ]);
  });

  test('accepts a word that is the name of an object property', () => {
    expect(parseSpeech('the constructor sets __proto__ to null').join(' ')).toMatch(
      /^The constructor sets __proto__ to null/
    );
  });

  test('splits a long run that has no probable break', () => {
    const words = Array.from({ length: 200 }, (_, index) => `spoke${index}`);
    const lengths = parseSpeech(words.join(' ')).map((text) => text.split(' ').length);
    expect(Math.max(...lengths)).toBeLessThan(60);
  });

  test('separates the lines of Chinese captions with commas', () => {
    expect(parseSpeech('先检查链条\n然后加油')).toEqual(['先检查链条，然后加油。']);
  });

  test('reports inferred breaks in dictation', () => {
    const dictation =
      'so i took the wheel off and then i found a thorn in the tyre '.repeat(4);
    expect(parseSource(dictation)).toMatchObject({
      sourceKind: 'unpunctuated_speech',
      hasInferredBreaks: true,
    });
  });

  test('infers no breaks in punctuated speech', () => {
    expect(parseSource(`0:01\n${FIRST}\n0:04\n${SECOND}`).hasInferredBreaks).toBe(false);
  });
});
