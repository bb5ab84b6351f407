import { phraseHook, phraseSetup, phraseTakeaway } from '../phrase/phraseFrame';
import { phrasePoint } from '../phrase/phrasePoints';
import type { Voice } from '../phrase/voice';
import type { Plan } from '../plan/types';
import type { Section, Span } from '../types';
import {
  createSection,
  limitWords,
  measureWords,
  renderLabelledSection,
  type FormatDefinition,
} from './section';

const SLIDE_LIMIT = limitWords(40);
const ROLE_SEPARATOR = ' – ';

function formatLabel(index: number, role: string): string {
  return `Slide ${index + 1}${ROLE_SEPARATOR}${role}`;
}

function createSections(plan: Plan, voice: Voice): Section[] {
  const slides: [string, Span[]][] = [
    ['Hook', phraseHook(voice, plan, SLIDE_LIMIT)],
    ['Setup', phraseSetup(voice, plan, 'lines')],
    ...plan.points.map((point, position): [string, Span[]] => [
      'Point',
      phrasePoint(voice, point, position, 'stacked', SLIDE_LIMIT),
    ]),
    ['Close', phraseTakeaway(voice, plan, SLIDE_LIMIT)],
  ];
  return slides.map(([role, spans], index) =>
    createSection(formatLabel(index, role), spans)
  );
}

export const CAROUSEL: FormatDefinition = {
  getBudget: () => ({
    wordCount: 210,
    recordingWordCount: 125,
    hookKind: 'sentence',
    hookLimit: limitWords(28),
    titledHookLimit: limitWords(36),
    requiredHookLimit: SLIDE_LIMIT,
    setupLimit: SLIDE_LIMIT,
    pointLimit: SLIDE_LIMIT,
    bodyLimit: limitWords(Infinity),
    takeawayLimit: limitWords(34),
    setupWordCount: 25,
    pointWordCount: 28,
    takeawayWordCount: 22,
    shortLeadBonus: 0.1,
    minPointCount: 3,
    maxPointCount: 7,
    maxListedCount: 7,
    splitsSentences: false,
  }),
  createSections,
  renderSection: renderLabelledSection,
  measureSection: ({ text }) => measureWords(text, SLIDE_LIMIT.wordCount),
  getLabel: ({ label }, index) => formatLabel(index, label.split(ROLE_SEPARATOR)[1]),
};
