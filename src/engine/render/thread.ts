import { phraseHook, phraseTakeaway } from '../phrase/phraseFrame';
import { phrasePassage } from '../phrase/phrasePassage';
import { phrasePoint } from '../phrase/phrasePoints';
import type { Voice } from '../phrase/voice';
import type { Plan } from '../plan/types';
import { measurePostLength } from '../text/postLength';
import type { Section } from '../types';
import { createSection, type FormatDefinition } from './section';

const MAX_POST_LENGTH = 280;
const MIN_POST_COUNT = 5;
const POST_LIMIT = { wordCount: 60, characterCount: MAX_POST_LENGTH - '12/12 '.length };

function getLabel(index: number, postCount: number): string {
  return `${index + 1}/${postCount}`;
}

function renderSection({ label, text }: Section): string {
  return `${label} ${text}`;
}

function createSections(plan: Plan, voice: Voice): Section[] {
  const posts = [
    phraseHook(voice, plan, POST_LIMIT),
    phrasePassage(voice, plan.setup, 'lines'),
    ...plan.points.map((point, position) =>
      phrasePoint(voice, point, position, 'flowing', POST_LIMIT)
    ),
    phraseTakeaway(voice, plan, POST_LIMIT),
  ].filter((spans) => spans.length > 0);
  return posts.map((spans, index) => createSection(getLabel(index, posts.length), spans));
}

export const THREAD: FormatDefinition = {
  getBudget: () => ({
    wordCount: 295,
    recordingWordCount: 155,
    hookKind: 'sentence',
    hookLimit: { wordCount: 28, characterCount: 230 },
    titledHookLimit: { wordCount: 44, characterCount: 240 },
    isSetupOptional: true,
    requiredHookLimit: POST_LIMIT,
    setupLimit: POST_LIMIT,
    pointLimit: POST_LIMIT,
    bodyLimit: { wordCount: Infinity, characterCount: Infinity },
    takeawayLimit: { wordCount: 48, characterCount: 244 },
    setupWordCount: 34,
    pointWordCount: 36,
    takeawayWordCount: 24,
    shortLeadBonus: 0.04,
    // The hook and the takeaway are the other posts.
    minPointCount: MIN_POST_COUNT - 2,
    countsSetupAsPoint: true,
    maxPointCount: 9,
    maxListedCount: 9,
    splitsSentences: true,
  }),
  createSections,
  renderSection,
  measureSection: (section) => ({
    count: measurePostLength(renderSection(section)),
    limit: MAX_POST_LENGTH,
    unit: 'characters',
  }),
  getLabel: (_, index, sectionCount) => getLabel(index, sectionCount),
};
