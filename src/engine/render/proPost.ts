import { phraseHook, phraseTakeaway } from '../phrase/phraseFrame';
import { phrasePassage } from '../phrase/phrasePassage';
import { phrasePoint } from '../phrase/phrasePoints';
import { createGeneratedSpan, joinSpans } from '../phrase/spans';
import type { Voice } from '../phrase/voice';
import type { Plan } from '../plan/types';
import type { Section, SectionMeasure, Span } from '../types';
import { createSection, joinTexts, type FormatDefinition } from './section';

const MAX_LENGTH = 3000;
const HOOK_LIMIT = { wordCount: 46, characterCount: 300 };
const POINT_LIMIT = { wordCount: 85, characterCount: 600 };

function phraseInsights(plan: Plan, voice: Voice): Span[][] {
  let listedCount = 0;
  const points = plan.points.map((point, position) => {
    const spans = phrasePoint(voice, point, position, 'flowing', POINT_LIMIT);
    if (!point.isListed || plan.points.length < 2) return spans;
    listedCount += 1;
    return [createGeneratedSpan(`${listedCount}. `), ...spans];
  });
  const isBareList = plan.points.every(
    ({ isListed, support }) => isListed && support.length === 0
  );
  const insights = [
    phrasePassage(voice, plan.setup, 'lines'),
    ...(isBareList ? [joinSpans(points, '\n')] : points),
  ].filter((spans) => spans.length > 0);
  return insights.length > 0
    ? insights
    : [[createGeneratedSpan(voice.phrases.plainBody)]];
}

function createSections(plan: Plan, voice: Voice): Section[] {
  const sections = [
    createSection('Hook', phraseHook(voice, plan, HOOK_LIMIT)),
    ...phraseInsights(plan, voice).map((spans) => createSection('Insight', spans)),
  ];
  const characterCount = MAX_LENGTH - joinTexts(sections).length - '\n\n'.length;
  return [
    ...sections,
    createSection(
      'Takeaway',
      phraseTakeaway(voice, plan, { wordCount: Infinity, characterCount })
    ),
  ];
}

function measureCharacters(text: string, limit: number | null): SectionMeasure {
  return { count: text.length, limit, unit: 'characters' };
}

export const PRO_POST: FormatDefinition = {
  // The character limits sum to less than MAX_LENGTH, with space for numbers and connectors.
  getBudget: () => ({
    wordCount: 305,
    recordingWordCount: 115,
    hookKind: 'sentence',
    hookLimit: { wordCount: 28, characterCount: 200 },
    titledHookLimit: { wordCount: 40, characterCount: 260 },
    isSetupOptional: true,
    requiredHookLimit: { wordCount: Infinity, characterCount: 400 },
    setupLimit: { wordCount: 65, characterCount: 400 },
    pointLimit: POINT_LIMIT,
    bodyLimit: { wordCount: Infinity, characterCount: 1900 },
    takeawayLimit: { wordCount: 48, characterCount: 250 },
    setupWordCount: 34,
    pointWordCount: 42,
    takeawayWordCount: 26,
    shortLeadBonus: 0.04,
    minPointCount: 1,
    maxPointCount: 9,
    maxListedCount: 10,
    splitsSentences: false,
  }),
  createSections,
  renderSection: ({ text }) => text,
  measureSection: ({ text }) => measureCharacters(text, null),
  measureOutput: (sections) => measureCharacters(joinTexts(sections), MAX_LENGTH),
};
