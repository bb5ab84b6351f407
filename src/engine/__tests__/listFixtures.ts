/** Markdown with a title, an introduction and one section for each entry of `sections`. */
export function createArticle(title, introduction, sections) {
  return [
    `# ${title}`,
    introduction,
    ...Object.entries(sections).map(([heading, text]) => `## ${heading}\n\n${text}`),
  ].join('\n\n');
}

export const CYCLING_TITLE = 'Riding to work in winter';
export const CYCLING_INTRODUCTION =
  'Winter puts most commuters back on the bus. A little preparation keeps a bicycle useful until spring.';
export const CYCLING_TIPS = {
  'Fit wider tyres':
    'Wide tyres grip wet leaves and frozen gravel. Run them at a lower pressure than in summer. A soft tyre also absorbs the potholes that frost opens.',
  'Carry two lights':
    'Cold air drains a battery within days. Charge one lamp at the office and the other at home. Drivers notice a steady beam sooner than a flashing one.',
  'Wash the chain weekly':
    'Road salt eats steel faster than rain does. Rinse the links with warm water every Friday. Thick oil stays on through slush and spray.',
  'Dress in thin layers':
    'A heavy coat traps sweat on the first hill. Wear wool under a windproof shell. Mittens keep fingers warmer than gloves do.',
};

export const createCyclingArticle = (sections) =>
  createArticle(CYCLING_TITLE, CYCLING_INTRODUCTION, sections);
/** The cycling tips, with `sections` replacing or following them. */
export const createTipArticle = (sections) =>
  createCyclingArticle({ ...CYCLING_TIPS, ...sections });

export const FERRY_STORY = `The ferry to the island stopped running in March. The council had known about the cracked hull since autumn and had told nobody. Forty families depended on that boat for school, work and groceries.

We met in the village hall on the first Sunday. The harbour master explained that a repair would take five months. A fisherman offered his trawler for the school run, and the insurer refused within a day.

The islanders then wrote to every member of the council. The local paper printed the letters on its front page for a week. A neighbouring district heard the story and lent us its spare vessel.

The borrowed boat was slow and smelled of diesel. The children reached school on time for the rest of the term. The shop restocked its shelves, and the nurse resumed her weekly visits.

Small communities have little money and few votes. They do have the patience to ask the same question every day. Public services improve when the people who rely on them refuse to be quiet.`;
