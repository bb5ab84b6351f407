import {
  phraseBareTakeaway,
  phraseSetup,
  phraseTemplateHook,
} from '../phrase/phraseFrame';
import { isHeadline, phrasePassage } from '../phrase/phrasePassage';
import { phrasePoint } from '../phrase/phrasePoints';
import { createGeneratedSpan, getSpanText, joinSpans } from '../phrase/spans';
import {
  addCallToAction,
  addLeadIn,
  getCyclePhrases,
  rotatePhrases,
  type Voice,
} from '../phrase/voice';
import { getPointExcerpts, subtractSize } from '../plan/excerpts';
import type { Plan } from '../plan/types';
import { countWords } from '../text/countWords';
import type { Section, Span } from '../types';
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

function formatTime(seconds: number): string {
  return `0:${String(seconds).padStart(2, '0')}`;
}

function phraseSpokenHook(voice: Voice, { hook }: Plan): Span[] {
  if (hook.length === 0) return phraseTemplateHook(voice, HOOK_LIMIT);
  const spans = phrasePassage(voice, hook, 'inline', hook.length);
  return addLeadIn(voice, voice.phrases.spokenLeadIns, spans, HOOK_LIMIT, {
    keepsCase: isHeadline(hook[0]),
  });
}

/** Each point may spend the words that the others leave on its connector. */
function phraseValue(voice: Voice, { points }: Plan): Span[] {
  if (points.length === 0) return [createGeneratedSpan(voice.phrases.plainBody)];
  let spareWordCount = subtractSize(
    VALUE_LIMIT,
    points.flatMap(getPointExcerpts)
  ).wordCount;
  const parts = points.map((point, position) => {
    const wordCount =
      VALUE_LIMIT.wordCount -
      subtractSize(VALUE_LIMIT, getPointExcerpts(point)).wordCount;
    const spans = phrasePoint(
      voice,
      point,
      position,
      'inline',
      limitWords(wordCount + spareWordCount)
    );
    spareWordCount -= countWords(getSpanText(spans)) - wordCount;
    return spans;
  });
  return joinSpans(parts, '\n');
}

function phraseCallToAction(voice: Voice, { closing }: Plan): Span[] {
  const ownCallToAction = addCallToAction(voice, [], CTA_LIMIT);
  if (ownCallToAction) return ownCallToAction;
  if (closing.length > 0) return phrasePassage(voice, closing, 'inline');
  const { callOpeners, callsToAction } = voice.phrases;
  const openers = getCyclePhrases(voice, callOpeners, callsToAction.length);
  return [
    createGeneratedSpan([...openers, rotatePhrases(voice, callsToAction)[0]].join(' ')),
  ];
}

function createSections(plan: Plan, voice: Voice): Section[] {
  const beatSpans = [
    phraseSpokenHook(voice, plan),
    phraseSetup(voice, plan, 'inline'),
    phraseValue(voice, plan),
    phraseBareTakeaway(voice, plan, 'inline'),
    phraseCallToAction(voice, plan),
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
    wordCount: SCRIPT_WORD_LIMIT - CTA_LIMIT.wordCount,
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
