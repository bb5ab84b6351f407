import { generateOutput } from '..';

const BODY = [
  'Last Tuesday I had lunch with an old friend. We sat by the window.',
  'A hiring manager wants to see how designers think. One honest case study shows that.',
  'Good designers explain the version that failed. The failure makes the final choice credible.',
  'Designers who write clearly get more interviews. Clear writing is rare in this field.',
].join('\n\n');

function getBeats(title, tone) {
  const request = {
    format: 'video_script',
    operation: 'repurpose',
    variantIndex: 0,
    signOff: '',
  };
  const { sections } = generateOutput({
    ...request,
    tone,
    sourceText: `# ${title}\n\n${BODY}`,
  });
  return sections.map(({ text }) => text);
}

test('Professional and Direct word a hook with a colon differently', () => {
  const title = 'Portfolios for designers: honest case studies';
  expect(getBeats(title, 'professional')[0]).not.toBe(getBeats(title, 'direct')[0]);
});

test('a title too long for the hook is a better setup than an unrelated opening', () => {
  const title = 'Nobody tells young designers that studios skim every single portfolio';
  expect(getBeats(title, 'casual')[1]).toBe(`${title}.`);
});
