import { isAdviceList } from '../plan/planTakeaway';
import type { Excerpt, Plan } from '../plan/types';
import { capitalize, toHeadline } from '../text/sentenceCase';
import type { TextSize } from '../text/textLimit';
import type { Span } from '../types';
import { isHeadline, phrasePassage, type Layout } from './phrasePassage';
import { createGeneratedSpan, createSourceSpan, markLead } from './spans';
import {
  addCallToAction,
  addFollowUp,
  addLeadIn,
  findFitting,
  rotatePhrases,
  type Voice,
} from './voice';

/** A hook from the tone's tables, with the source's topic when it has one. */
export function phraseTemplateHook(voice: Voice, limit: TextSize): Span[] {
  const { topic } = voice.analysis;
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

/** A plain account of events is introduced as context, and anything else as a hook. */
export function getOpeningLeadIns({ phrases }: Voice, { unit }: Excerpt): string[] {
  const isAccount =
    (unit.isNarrative || unit.isFirstPerson) &&
    !unit.cues.has('problem') &&
    !unit.cues.has('contrast');
  return isAccount ? phrases.contextLeadIns : phrases.hookLeadIns;
}

/** The hook of a post, a thread or a carousel. */
export function phraseHook(voice: Voice, { hook }: Plan, limit: TextSize): Span[] {
  if (hook.length === 0) return phraseTemplateHook(voice, limit);
  const { hookFollowUps } = voice.phrases;
  if (hook.length === 1 && isHeadline(hook[0])) {
    return addFollowUp(
      voice,
      hookFollowUps,
      [createSourceSpan(hook[0].text, true)],
      '\n',
      limit
    );
  }
  const spans = phrasePassage(voice, hook, 'inline', hook.length);
  return hook[0].unit.isQuestion || hook[0].text.includes(': ')
    ? addFollowUp(voice, hookFollowUps, spans, '\n', limit)
    : addLeadIn(voice, getOpeningLeadIns(voice, hook[0]), spans, limit);
}

/** A subject or a title: the hook, the topic or the tone's template, with no final period. */
export function phraseHeadline(voice: Voice, { hook }: Plan, limit: TextSize): Span[] {
  const { topic } = voice.analysis;
  if (hook.length > 0) {
    const [{ text, unit }] = hook;
    return [createSourceSpan(unit.kind === 'sentence' ? toHeadline(text) : text, true)];
  }
  const phraseTitle = topic?.includes(' ')
    ? findFitting([[createSourceSpan(capitalize(topic), true)]], limit)
    : undefined;
  if (phraseTitle) return phraseTitle;
  const spans = phraseTemplateHook(voice, limit);
  const last = spans[spans.length - 1];
  return [...spans.slice(0, -1), { ...last, text: last.text.replace(/\.$/, '') }];
}

/** The setup, or the tone's bridge when the source has no sentence for it. */
export function phraseSetup(voice: Voice, { setup }: Plan, layout: Layout): Span[] {
  if (setup.length > 0) return phrasePassage(voice, setup, layout);
  return [createGeneratedSpan(rotatePhrases(voice, voice.phrases.bridges, 1)[0])];
}

/** The takeaway with no lead-in, for a format whose label already announces it. */
export function phraseBareTakeaway(
  voice: Voice,
  { takeaway, outline, points }: Plan,
  layout: Layout
): Span[] {
  if (takeaway.length > 0) return phrasePassage(voice, takeaway, layout);
  const { plainTakeaways, listTakeaways, stepTakeaways } = voice.phrases;
  // A script's value beat may end with the author's conclusion instead of the last item.
  const followsList =
    isAdviceList(outline) &&
    (voice.request.format !== 'video_script' || points[points.length - 1]?.isListed);
  const listTable = outline.isProcedure ? stepTakeaways : listTakeaways;
  return [
    createGeneratedSpan(
      rotatePhrases(voice, followsList ? listTable : plainTakeaways)[0]
    ),
  ];
}

/** Only advice or a general statement is announced as the lesson. */
export function getTakeawayLeadIns({ phrases }: Voice, { takeaway }: Plan): string[] {
  const isLesson = takeaway.some(
    ({ unit }) =>
      unit.role === 'advice' ||
      unit.role === 'conclusion' ||
      (!unit.isNarrative && (unit.cues.has('generalization') || unit.isSecondPerson))
  );
  return isLesson ? phrases.takeawayLeadIns : phrases.closingLeadIns;
}

/** The takeaway with the tone's lead-in, and the user's call to action where it fits. */
export function phraseTakeaway(voice: Voice, plan: Plan, limit: TextSize): Span[] {
  const bare = phraseBareTakeaway(voice, plan, 'inline');
  const [first] = plan.takeaway;
  const spans = first
    ? addLeadIn(voice, getTakeawayLeadIns(voice, plan), bare, limit, {
        keepsCase: isHeadline(first),
      })
    : bare;
  return (
    addCallToAction(voice, spans, limit) ?? addCallToAction(voice, bare, limit) ?? spans
  );
}
