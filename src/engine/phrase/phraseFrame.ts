import { isMaxim } from '../analyze/isMaxim';
import { subtractSize } from '../plan/excerpts';
import { isAdviceList } from '../plan/planTakeaway';
import { MAX_LABEL_WORD_COUNT } from '../plan/titleHooks';
import type { Excerpt, Plan } from '../plan/types';
import type { TextSize } from '../text/textLimit';
import type { Span } from '../types';
import { getPlanTopic } from './getPlanTopic';
import { phrasePassage, type Layout } from './phrasePassage';
import { createGeneratedSpan, createSourceSpan, joinSpans, markLead } from './spans';
import {
  addCallToAction,
  addFollowUp,
  addLeadIn,
  findFitting,
  rotatePhrases,
  type Voice,
} from './voice';

const MIN_LESSON_RATING = 0.55;

/** A hook from the tone's tables, with the source's topic when it has one. */
export function phraseTemplateHook(voice: Voice, plan: Plan, limit: TextSize): Span[] {
  const topic = getPlanTopic(voice.analysis, plan);
  const topicHooks = topic
    ? rotatePhrases(voice, voice.phrases.topicHooks).map((template) => {
        const [before, after] = template.split('{topic}');
        return [
          createGeneratedSpan(before),
          createSourceSpan(topic),
          createGeneratedSpan(after),
        ];
      })
    : [];
  const [plainHook] = rotatePhrases(voice, voice.phrases.plainHooks);
  return markLead(findFitting(topicHooks, limit) ?? [createGeneratedSpan(plainHook)]);
}

function opensPlainly({ phrases, request }: Voice): boolean {
  return phrases.isReserved && request.variantIndex === 0;
}

function isClaim({ unit }: Excerpt): boolean {
  return (
    unit.cues.has('problem') ||
    unit.cues.has('contrast') ||
    isMaxim(unit) ||
    (unit.cues.has('generalization') && !unit.isFirstPerson)
  );
}

/** A question, a plain account of events and a claim are each introduced as what they are. */
export function getOpeningLeadIns(voice: Voice, excerpt: Excerpt): string[] {
  const { phrases } = voice;
  if (opensPlainly(voice)) return [];
  if (/\?["”]?$/.test(excerpt.unit.text)) return phrases.questionLeadIns;
  return isClaim(excerpt) ? phrases.hookLeadIns : phrases.contextLeadIns;
}

/**
 * The tone of an opening that reads badly after a lead-in: a bridge follows it instead.
 * A lead-in remains for an opening that needs its next sentence, or whose setup is a bridge.
 */
function addBridge(
  voice: Voice,
  plan: Plan,
  excerpts: Excerpt[],
  limit: TextSize
): Span[] {
  const leadCount = excerpts === plan.hook ? excerpts.length : 0;
  const spans = phrasePassage(voice, excerpts, 'inline', leadCount);
  if (opensPlainly(voice)) return spans;
  const hasBridgedSetup = voice.request.format === 'carousel' && plan.setup.length === 0;
  const acceptsBridge =
    !hasBridgedSetup &&
    plan.points.length > 0 &&
    !excerpts[excerpts.length - 1].unit.needsNext;
  const bridged = acceptsBridge
    ? addFollowUp(voice, voice.phrases.bridges, spans, ' ', limit)
    : spans;
  return bridged === spans
    ? addLeadIn(voice, getOpeningLeadIns(voice, excerpts[0]), spans, limit)
    : bridged;
}

/** The hook of a post, a thread or a carousel: a title, a passage, or one above the other. */
export function phraseHook(voice: Voice, plan: Plan, limit: TextSize): Span[] {
  if (plan.hook.length === 0) return phraseTemplateHook(voice, plan, limit);
  const [first, ...rest] = plan.hook;
  if (first.unit.kind === 'sentence' || first.unit.kind === 'label') {
    if (!isClaim(first) && !first.unit.isQuestion)
      return addBridge(voice, plan, plan.hook, limit);
    const spans = phrasePassage(voice, plan.hook, 'inline', plan.hook.length);
    return addLeadIn(voice, getOpeningLeadIns(voice, first), spans, limit);
  }
  const title = [createSourceSpan(first.text, true)];
  if (rest.length === 0) {
    return opensPlainly(voice) && first.size.wordCount > MAX_LABEL_WORD_COUNT
      ? title
      : addFollowUp(voice, voice.phrases.subtitles, title, '\n', limit);
  }
  return joinSpans(
    [title, addBridge(voice, plan, rest, subtractSize(limit, [first]))],
    '\n'
  );
}

/** The setup or, when the source has no sentence for it, the tone's bridge to the points. */
export function phraseSetup(
  voice: Voice,
  { setup, points }: Plan,
  layout: Layout
): Span[] {
  if (setup.length > 0) return phrasePassage(voice, setup, layout);
  const { bridges, plainBody } = voice.phrases;
  return [
    createGeneratedSpan(
      points.length > 0 ? rotatePhrases(voice, bridges, 1)[0] : plainBody
    ),
  ];
}

/** A diary or a glossary also has items, but a reader does not choose among them. */
function hasListTitle({ analysis: { titleUnit } }: Voice): boolean {
  return titleUnit?.tokens.some(({ classes }) => classes.listNoun) ?? false;
}

/** The takeaway with no lead-in, for a format whose label already announces it. */
export function phraseBareTakeaway(
  voice: Voice,
  { takeaway, outline, points }: Plan,
  layout: Layout
): Span[] {
  if (takeaway.length > 0) return phrasePassage(voice, takeaway, layout);
  const {
    plainTakeaways,
    listQuestions,
    listTakeaways,
    stepTakeaways,
    outlineTakeaways,
  } = voice.phrases;
  // A script's value beat may end with the author's conclusion instead of the last item.
  const followsList =
    isAdviceList(outline) &&
    (voice.request.format !== 'video_script' || points[points.length - 1]?.isListed);
  const listTable = outline.isProcedure ? stepTakeaways : listTakeaways;
  const questions =
    points.filter(({ isListed }) => isListed).length > 1 && hasListTitle(voice)
      ? listQuestions
      : plainTakeaways;
  // A question to the reader is no answer to the label "Takeaway".
  const otherTable =
    voice.request.format === 'blog_outline' ? outlineTakeaways : questions;
  return [
    createGeneratedSpan(rotatePhrases(voice, followsList ? listTable : otherTable)[0]),
  ];
}

/** True when the takeaway is certain enough to be announced as the source's lesson. */
function hasLesson({ takeaway }: Plan): boolean {
  const first = takeaway[0]?.unit;
  if (!first || first.kind === 'title') return first !== undefined;

  return (
    !first.isNarrative &&
    !first.isFragment &&
    !first.needsPrevious &&
    takeaway[0].text === first.standaloneText &&
    takeaway.some(
      ({ unit }) => unit.ratings.closing >= MIN_LESSON_RATING && isMaxim(unit)
    )
  );
}

export function getTakeawayLeadIns(voice: Voice, plan: Plan): string[] {
  return voice.phrases[hasLesson(plan) ? 'takeawayLeadIns' : 'closingLeadIns'];
}

/** True when a thread or a carousel ends on a general statement, so that the tone can close it. */
function needsClosingLine(voice: Voice, { takeaway, points }: Plan): boolean {
  const { request } = voice;
  return (
    !opensPlainly(voice) &&
    (request.format === 'thread' || request.format === 'carousel') &&
    request.operation !== 'summarise' &&
    !request.callToAction?.trim() &&
    takeaway.length > 0 &&
    points.some(({ support }) => support.length > 1) &&
    takeaway.every(({ unit }) => !unit.isNarrative && !unit.isQuestion)
  );
}

/**
 * The takeaway with the tone's lead-in, and the user's call to action where it fits. The
 * first variant leaves a takeaway bare unless it is a lesson.
 */
export function phraseTakeaway(
  voice: Voice,
  plan: Plan,
  limit: TextSize,
  hasOwnSection = true
): Span[] {
  const bare = phraseBareTakeaway(voice, plan, 'inline');
  const takesLeadIn =
    plan.takeaway.length > 0 &&
    (voice.request.variantIndex > 0 ||
      (hasLesson(plan) && !(hasOwnSection && opensPlainly(voice))));
  const spans = takesLeadIn
    ? addLeadIn(voice, getTakeawayLeadIns(voice, plan), bare, limit)
    : bare;
  const withCallToAction =
    addCallToAction(voice, spans, limit) ?? addCallToAction(voice, bare, limit);
  if (withCallToAction) return withCallToAction;
  return !takesLeadIn && needsClosingLine(voice, plan)
    ? addFollowUp(voice, voice.phrases.closingLines, spans, '\n', limit)
    : spans;
}
