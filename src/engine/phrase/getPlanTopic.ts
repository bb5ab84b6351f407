import { findKeyNoun, findKeyPhrase } from '../analyze/findKeyPhrase';
import type { SourceAnalysis } from '../analyze/types';
import { getPlanExcerpts } from '../plan/excerpts';
import type { Plan } from '../plan/types';

const OPENING_EXCERPT_COUNT = 2;
const MIN_MENTION_COUNT = 2;
const MIN_SOURCE_MENTION_COUNT = 3;

/**
 * The topic for a hook or a subject, or null when none is certain. An output covers a part of an
 * untitled recording, so its topic must be in its opening and recur in the rest.
 */
export function getPlanTopic(
  { topic, titleUnit, isSpeech, isEnglish, units }: SourceAnalysis,
  plan: Plan
): string | null {
  if (titleUnit || !isSpeech || !isEnglish) return topic;
  const shownUnits = getPlanExcerpts(plan).map(({ unit }) => unit);
  const opening = shownUnits.slice(0, OPENING_EXCERPT_COUNT);
  const countMentions = (stem: string): number =>
    shownUnits.filter(({ stems }) => stems.includes(stem)).length;
  const isInOpening = (text: string): boolean =>
    opening.some(({ key }) => key.includes(text.toLowerCase().replace(/^the /, '')));
  const tokenLists = units.map(({ tokens }) => tokens);
  const phrase = findKeyPhrase(tokenLists, MIN_MENTION_COUNT, ({ text }) =>
    isInOpening(text)
  );
  if (phrase) return phrase.text;
  if (topic && isInOpening(topic)) return topic;
  const nouns = [...new Set(opening.flatMap(({ stems }) => stems))]
    .filter((stem) => countMentions(stem) >= MIN_MENTION_COUNT)
    .sort((left, right) => countMentions(right) - countMentions(left))
    .map((stem) => findKeyNoun(tokenLists, stem, MIN_SOURCE_MENTION_COUNT));
  return nouns.find((noun) => noun !== null) ?? null;
}
