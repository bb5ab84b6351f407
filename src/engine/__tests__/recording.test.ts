import { analyzeSource, generateOutput } from '..';

const ANSWER_SENTENCES = [
  'Most bike chains fail because riders never clean the grit out of the links.',
  'Grit mixes with old oil and turns into a paste that grinds the chain all day.',
  'A worn chain stretches until the links no longer sit between the teeth.',
  'A stretched chain will ruin a cassette that costs three times as much.',
  'You should wipe the chain with a dry rag after every wet ride.',
  'A stiff brush will lift the grit that a rag leaves between the links.',
  'Fresh oil belongs inside the rollers, where the metal rubs against metal.',
  'Spare oil on the outside of a chain only collects more grit from the road.',
  'A cheap gauge will show when the chain has stretched too far to keep.',
  'Riders who measure the chain monthly can keep one cassette for years.',
  'Winter salt is harder on a chain than a whole summer of dust.',
  'A clean chain is the cheapest upgrade that you can give a bike.',
];
const GARBLED_SENTENCE = 'The of the grit is, I you know the and chain.';
const HOST_SENTENCE = 'I replaced my own chain twice during the wet winter in Leeds.';
const createSmallTalk = (speaker) =>
  Array.from(
    { length: 12 },
    (_, index) =>
      `${speaker}: We talked about that in episode ${index + 10} of the podcast, I mean the of it.`
  );
const createInterview = (answer) =>
  [
    ...createSmallTalk('Tom'),
    `Tom: ${HOST_SENTENCE}`,
    `Ana: ${answer.join(' ')}`,
    ...createSmallTalk('Ana'),
  ].join('\n\n');
const generateThread = (sourceText) =>
  generateOutput({
    sourceText,
    format: 'thread',
    operation: 'repurpose',
    tone: 'direct',
    variantIndex: 0,
    signOff: '',
  }).body;

describe('a long recording', () => {
  test('opens on the claim that starts the best stretch', () => {
    expect(generateThread(createInterview(ANSWER_SENTENCES))).toMatch(
      /^1\/\d .*most bike chains fail/i
    );
  });

  test('of two similar stretches, takes the earlier one', () => {
    const laterAnswer = ANSWER_SENTENCES.map((sentence) =>
      sentence.replaceAll('chain', 'belt')
    );
    const sourceText = [
      `Ana: ${ANSWER_SENTENCES.join(' ')}`,
      createInterview(laterAnswer),
    ].join('\n\n');
    expect(generateThread(sourceText)).not.toContain('belt');
  });

  test('omits talk about the recording', () => {
    expect(generateThread(createInterview(ANSWER_SENTENCES))).not.toContain('episode');
  });

  test('omits the other speaker', () => {
    expect(generateThread(createInterview(ANSWER_SENTENCES))).not.toContain('Leeds');
  });

  test('treats a sponsor message as boilerplate', () => {
    const advertisement = [
      'This show is brought to you by Lubex.',
      'A drop of Lubex keeps a chain silent for a month.',
      'Riders trust the formula in every kind of weather.',
      'Go to lubex.com for a sample.',
    ];
    const { sentences } = analyzeSource(
      createInterview([...advertisement, ...ANSWER_SENTENCES])
    );
    expect(sentences.find(({ text }) => text === advertisement[2]).role).toBe(
      'boilerplate'
    );
  });

  test('omits a garbled sentence inside the stretch', () => {
    const answer = [
      ...ANSWER_SENTENCES.slice(0, 4),
      GARBLED_SENTENCE,
      ...ANSWER_SENTENCES.slice(4),
    ];
    expect(generateThread(createInterview(answer))).not.toContain('The of the grit');
  });

  test("uses the speaker's numbered points as its outline", () => {
    const ordinals = ['first', 'second', 'third'];
    const leads = ['clean the links', 'oil the rollers', 'measure the stretch'];
    const answer = leads.flatMap((lead, index) => [
      `The ${ordinals[index]} thing is to ${lead} every month.`,
      ...ANSWER_SENTENCES.slice(index * 4, index * 4 + 4),
    ]);
    const [outline] = analyzeSource(createInterview(answer)).outlines;
    expect(
      outline.segments.map(({ lead }) => lead?.standaloneText.toLowerCase())
    ).toEqual(leads.map((lead) => `${lead} every month.`));
  });
});
