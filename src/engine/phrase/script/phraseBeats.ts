import { getPointExcerpts, subtractSize, sumSizes } from '../../plan/excerpts';
import type { Plan } from '../../plan/types';
import { countWords } from '../../text/countWords';
import type { TextSize } from '../../text/textLimit';
import type { Span } from '../../types';
import { phraseBareTakeaway, phraseTemplateHook } from '../phraseFrame';
import { phrasePassage } from '../phrasePassage';
import { phrasePoint } from '../phrasePoints';
import { createGeneratedSpan, joinSpans } from '../spans';
import { getSpanText } from '../../text/spanText';
import {
  addCallToAction,
  addLeadIn,
  getCyclePhrases,
  rotatePhrases,
  type Voice,
} from '../voice';
import { SPOKEN_PHRASES } from './spokenPhrases';

/** A command among this many last units of the ending is the author's lesson. */
const CLOSING_UNIT_COUNT = 3;

export function phraseSpokenHook(voice: Voice, plan: Plan, limit: TextSize): Span[] {
  const { hook } = plan;
  if (hook.length === 0) return phraseTemplateHook(voice, plan, limit);
  const spans = phrasePassage(voice, hook, 'inline', hook.length);
  const [{ unit, text }] = hook;
  const leadIns = voice.phrases.spokenLeadIns;
  // Before a hook with its own colon, a dash would count as a word. A period does not.
  return text.includes(': ')
    ? addLeadIn(
        voice,
        leadIns.map((leadIn) => leadIn.replace(/[:,]$/, '.')),
        spans,
        limit,
        { keepsCase: true }
      )
    : addLeadIn(voice, leadIns, spans, limit, { keepsCase: unit.kind === 'title' });
}

export function phraseSpokenSetup(voice: Voice, { setup }: Plan): Span[] {
  if (setup.length > 0) return phrasePassage(voice, setup, 'inline');
  return [createGeneratedSpan(SPOKEN_PHRASES[voice.request.tone].bridge)];
}

/** Each point may spend the words that the others leave on its connector. */
export function phraseValue(voice: Voice, { points }: Plan, limit: TextSize): Span[] {
  if (points.length === 0) return [createGeneratedSpan(voice.phrases.plainBody)];
  let spareWordCount = subtractSize(limit, points.flatMap(getPointExcerpts)).wordCount;
  const parts = points.map((point, position) => {
    const { wordCount } = sumSizes(getPointExcerpts(point));
    const spans = phrasePoint(voice, point, position, 'inline', {
      ...limit,
      wordCount: wordCount + spareWordCount,
    });
    spareWordCount -= countWords(getSpanText(spans)) - wordCount;
    return spans;
  });
  return joinSpans(parts, '\n');
}

/** The payoff of a source that has no sentence for it. */
function phraseStockPayoff(voice: Voice, plan: Plan): Span[] {
  const { outline, points } = plan;
  return outline.isProcedure && points.length < outline.segments.length
    ? [createGeneratedSpan(SPOKEN_PHRASES[voice.request.tone].partialSteps)]
    : phraseBareTakeaway(voice, plan, 'inline');
}

/** A lesson that does not read on from the value beat gets the tone's lead-in, where it fits. */
export function phrasePayoff(voice: Voice, plan: Plan, limit: TextSize): Span[] {
  const { takeaway, points, outline } = plan;
  if (takeaway.length === 0) return phraseStockPayoff(voice, plan);
  const spans = phrasePassage(voice, takeaway, 'inline');
  const [{ unit }] = takeaway;
  const previousIndex = points.flatMap(getPointExcerpts).pop()?.unit.index ?? -Infinity;
  const readsOn = unit.index === previousIndex || unit.index === previousIndex + 1;
  const isLesson =
    unit.kind === 'title' ||
    (unit.isImperative &&
      !unit.isListItem &&
      outline.ending.slice(-CLOSING_UNIT_COUNT).includes(unit));
  return isLesson && !readsOn && !outline.isProcedure && unit.role !== 'conclusion'
    ? addLeadIn(voice, voice.phrases.takeawayLeadIns, spans, limit)
    : spans;
}

export function phraseCallToAction(
  voice: Voice,
  { closing }: Plan,
  limit: TextSize
): Span[] {
  const ownCallToAction = addCallToAction(voice, [], limit);
  if (ownCallToAction) return ownCallToAction;
  if (closing.length > 0) return phrasePassage(voice, closing, 'inline');
  const { callOpeners, callsToAction } = voice.phrases;
  const openers = getCyclePhrases(voice, callOpeners, callsToAction.length);
  return [
    createGeneratedSpan([...openers, rotatePhrases(voice, callsToAction)[0]].join(' ')),
  ];
}
