import {
  getOpeningLeadIns,
  phraseBareTakeaway,
  phraseSetup,
} from '../phrase/phraseFrame';
import { phraseHeadline } from '../phrase/phraseHeadline';
import { phrasePoint } from '../phrase/phrasePoints';
import { addFollowUp, addLeadIn, getCyclePhrases, type Voice } from '../phrase/voice';
import type { Plan } from '../plan/types';
import { NO_LIMIT } from '../text/textLimit';
import type { Section, Span } from '../types';
import {
  createSection,
  limitWords,
  measureWords,
  renderLabelledSection,
  type FormatDefinition,
} from './section';

const TITLE_LABEL = 'Title';
const POINT_LABEL = 'Point';
const TITLE_LIMIT = { wordCount: 16, characterCount: 110 };
const SETUP_LIMIT = limitWords(100);

function phraseContext(plan: Plan, voice: Voice): Span[] {
  const setup = phraseSetup(voice, plan, 'inline');
  if (plan.setup.length === 0) return setup;
  const { bridges } = voice.phrases;
  const spans = addLeadIn(
    voice,
    getOpeningLeadIns(voice, plan.setup[0]),
    setup,
    NO_LIMIT
  );
  return addFollowUp(
    voice,
    getCyclePhrases(voice, bridges, bridges.length),
    spans,
    ' ',
    NO_LIMIT
  );
}

function createSections(plan: Plan, voice: Voice): Section[] {
  return [
    createSection(TITLE_LABEL, phraseHeadline(voice, plan, TITLE_LIMIT)),
    createSection('Why this matters', phraseContext(plan, voice)),
    ...plan.points.map((point, position) =>
      createSection(POINT_LABEL, phrasePoint(voice, point, position, 'inline', NO_LIMIT))
    ),
    createSection('Takeaway', phraseBareTakeaway(voice, plan, 'inline')),
  ];
}

export const BLOG_OUTLINE: FormatDefinition = {
  getBudget: () => ({
    wordCount: 340,
    recordingWordCount: 175,
    hookKind: 'headline',
    hookLimit: TITLE_LIMIT,
    requiredHookLimit: SETUP_LIMIT,
    setupLimit: SETUP_LIMIT,
    pointLimit: limitWords(75),
    bodyLimit: NO_LIMIT,
    takeawayLimit: limitWords(50),
    setupWordCount: 40,
    pointWordCount: 40,
    takeawayWordCount: 24,
    shortLeadBonus: 0.08,
    minPointCount: 4,
    maxPointCount: 8,
    maxListedCount: 8,
    splitsSentences: false,
  }),
  createSections,
  renderSection: (section) => {
    if (section.label === TITLE_LABEL) return section.text;
    return section.label === POINT_LABEL
      ? `- ${section.text}`
      : renderLabelledSection(section);
  },
  measureSection: ({ text }) => measureWords(text),
};
