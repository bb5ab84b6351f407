import {
  phraseCallToAction,
  phrasePayoff,
  phraseSpokenHook,
  phraseSpokenSetup,
  phraseValue,
} from '../phrase/script/phraseBeats';
import type { Voice } from '../phrase/voice';
import type { Plan } from '../plan/types';
import type { Section } from '../types';
import {
  createSection,
  joinTexts,
  limitWords,
  measureWords,
  renderLabelledSection,
  type FormatDefinition,
} from './section';

const WORDS_PER_SECOND = 2.5;
const BEATS = [
  { name: 'HOOK', startSec: 0, endSec: 3 },
  { name: 'SETUP', startSec: 3, endSec: 10 },
  { name: 'VALUE', startSec: 10, endSec: 35 },
  { name: 'PAYOFF', startSec: 35, endSec: 40 },
  { name: 'CTA', startSec: 40, endSec: 45 },
];

function getWordLimit({
  startSec = 0,
  endSec = 0,
}: Pick<Section, 'startSec' | 'endSec'>): number {
  return Math.floor((endSec - startSec) * WORDS_PER_SECOND);
}

const SCRIPT_WORD_LIMIT = getWordLimit({
  startSec: 0,
  endSec: BEATS[BEATS.length - 1].endSec,
});
const [HOOK_LIMIT, SETUP_LIMIT, VALUE_LIMIT, PAYOFF_LIMIT, CTA_LIMIT] = BEATS.map(
  (beat) => limitWords(getWordLimit(beat))
);
const CONTENT_WORD_LIMIT = SCRIPT_WORD_LIMIT - CTA_LIMIT.wordCount;

function formatTime(seconds: number): string {
  return `0:${String(seconds).padStart(2, '0')}`;
}

function createSections(plan: Plan, voice: Voice): Section[] {
  const beatSpans = [
    phraseSpokenHook(voice, plan, HOOK_LIMIT),
    phraseSpokenSetup(voice, plan),
    phraseValue(voice, plan, VALUE_LIMIT),
    phrasePayoff(voice, plan, PAYOFF_LIMIT),
    phraseCallToAction(voice, plan, CTA_LIMIT),
  ];
  return BEATS.map(({ name, startSec, endSec }, index) => ({
    ...createSection(
      `[${formatTime(startSec)}–${formatTime(endSec)}] ${name}`,
      beatSpans[index]
    ),
    startSec,
    endSec,
  }));
}

export const VIDEO_SCRIPT: FormatDefinition = {
  getBudget: ({ spokenLeadIns }) => ({
    wordCount: CONTENT_WORD_LIMIT,
    recordingWordCount: CONTENT_WORD_LIMIT,
    hookKind: 'spoken',
    hookLimit: limitWords(HOOK_LIMIT.wordCount - (spokenLeadIns.length > 0 ? 1 : 0)),
    requiredHookLimit: HOOK_LIMIT,
    setupLimit: SETUP_LIMIT,
    pointLimit: VALUE_LIMIT,
    bodyLimit: VALUE_LIMIT,
    takeawayLimit: PAYOFF_LIMIT,
    setupWordCount: 15,
    pointWordCount: 31,
    takeawayWordCount: 12,
    shortLeadBonus: 0,
    minPointCount: 1,
    maxPointCount: 4,
    maxListedCount: 10,
    splitsSentences: false,
  }),
  createSections,
  renderSection: renderLabelledSection,
  measureSection: (section) => measureWords(section.text, getWordLimit(section)),
  measureOutput: (sections) => measureWords(joinTexts(sections), SCRIPT_WORD_LIMIT),
};
