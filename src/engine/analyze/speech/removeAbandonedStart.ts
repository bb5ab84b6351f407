import { capitalize } from '../../text/sentenceCase';

const SUBJECT = '(?:I|we|you|they|he|she|it|that|this|there)';
const CONTRACTION = "['’](?:s|m|re|ve|ll|d)";
/** A subject with words that promise a predicate and say nothing yet. None is a negation. */
const EMPTY_CLAUSE = `${SUBJECT}(?:${CONTRACTION}| (?:is|are|was|were|had|have|would be))(?: (?:just|really|kind of|sort of|like|to|going to|an?|the))*`;
/** "When you," has no verb yet. "When you are," may be complete. */
const EMPTY_CONDITION = `(?:if|when|once|as|what) (?:I|we|you|they)(?:${CONTRACTION})?`;
/** "It is, I think, too late" has an aside and not a restart. */
const ASIDE = '[^,]{1,22},|(?:I|you) (?:think|guess|mean|believe|suppose|know)\\b';
/** "That is," introduces an explanation, and "It's like," an example or a quotation. */
const INTRODUCTION = '(?:that is|[^,]* like),';

const ABANDONED_START_PATTERN = new RegExp(
  `^(But )?(?!${INTRODUCTION})(?:${EMPTY_CLAUSE}|${EMPTY_CONDITION}), (?:so )?(?!${ASIDE})` +
    `(?=(?:(?:if|when|once) )?${SUBJECT}(?:${CONTRACTION})? \\S+ \\S)`,
  'i'
);

/** "It was just, we had no oil left" loses its first words. */
export function removeAbandonedStart(sentence: string): string {
  if (!sentence.includes(', ')) return sentence;
  return capitalize(sentence.replace(ABANDONED_START_PATTERN, '$1'));
}
