import { getPlanExcerpts } from '../plan/excerpts';
import { rateHeadline } from '../plan/rateHeadline';
import { selectBest } from '../plan/selection';
import { MAX_LABEL_WORD_COUNT } from '../plan/titleHooks';
import type { Plan } from '../plan/types';
import { countWords } from '../text/countWords';
import { capitalize, toHeadline } from '../text/sentenceCase';
import { fitsLimit, type TextSize } from '../text/textLimit';
import type { Span } from '../types';
import { getPlanTopic } from './getPlanTopic';
import { phraseTemplateHook } from './phraseFrame';
import { createSourceSpan } from './spans';
import { findFitting, type Voice } from './voice';

const MIN_HEADLINE_RATING = 0.05;

/** The sentence of the body that best heads it, for a source with no title and no topic. */
function findHeadlineSentence(plan: Plan, limit: TextSize): string | undefined {
  const candidates = getPlanExcerpts(plan)
    .filter(
      ({ unit }) =>
        !unit.needsPrevious && !unit.needsNext && fitsLimit(unit.standaloneText, limit)
    )
    .map(({ unit }) => ({ text: unit.standaloneText, score: rateHeadline(unit) }))
    .filter(({ score }) => score >= MIN_HEADLINE_RATING);
  return selectBest(candidates, 1)[0]?.text;
}

/** A subject or a title: the hook, the topic, a sentence of the body or the tone's template, with no final period. */
export function phraseHeadline(voice: Voice, plan: Plan, limit: TextSize): Span[] {
  if (plan.hook.length > 0) {
    const [{ text, unit }] = plan.hook;
    return [createSourceSpan(unit.kind === 'sentence' ? toHeadline(text) : text, true)];
  }
  const topic = getPlanTopic(voice.analysis, plan);
  const phraseTitle =
    topic && countWords(topic.replace(/^the /, '')) > MAX_LABEL_WORD_COUNT
      ? findFitting([[createSourceSpan(capitalize(topic), true)]], limit)
      : undefined;
  if (phraseTitle) return phraseTitle;
  const sentence = topic ? undefined : findHeadlineSentence(plan, limit);
  if (sentence) return [createSourceSpan(toHeadline(sentence), true)];
  const spans = phraseTemplateHook(voice, plan, limit);
  const last = spans[spans.length - 1];
  return [...spans.slice(0, -1), { ...last, text: last.text.replace(/\.$/, '') }];
}
