import type { SentenceOverrides } from '../types';

export const SENTENCE_RULE_KINDS = ['hook', 'included', 'excluded'] as const;
export type SentenceRuleKind = (typeof SENTENCE_RULE_KINDS)[number];

/** Identifies a sentence by content, so that it is independent of the sentence's index. */
export interface SentenceReference {
  text: string;
  /** The number of earlier sentences with the same text. */
  occurrence: number;
}

/** The stored form of a sentence override. */
export interface SentenceRule extends SentenceReference {
  kind: SentenceRuleKind;
}

export function getSentenceReferences(
  sentences: readonly { text: string }[]
): SentenceReference[] {
  const countByText = new Map<string, number>();
  return sentences.map(({ text }) => {
    const occurrence = countByText.get(text) ?? 0;
    countByText.set(text, occurrence + 1);
    return { text, occurrence };
  });
}

export function isSameSentence(
  left: SentenceReference,
  right: SentenceReference
): boolean {
  return left.text === right.text && left.occurrence === right.occurrence;
}

/** Sets the rule for `reference`, or removes it when `kind` is null. The hook is unique. */
export function setSentenceRule(
  rules: SentenceRule[],
  reference: SentenceReference,
  kind: SentenceRuleKind | null
): SentenceRule[] {
  const otherRules = rules.filter(
    (rule) =>
      !isSameSentence(rule, reference) && !(kind === 'hook' && rule.kind === 'hook')
  );
  return kind ? [...otherRules, { ...reference, kind }] : otherRules;
}

/** Maps rules to indexes. A rule whose sentence is not in `sentences` has no effect. */
export function resolveSentenceRules(
  rules: SentenceRule[],
  sentences: readonly { text: string }[]
): SentenceOverrides | undefined {
  if (rules.length === 0) return undefined;
  const references = getSentenceReferences(sentences);
  const getIndexes = (kind: SentenceRuleKind): number[] =>
    rules
      .filter((rule) => rule.kind === kind)
      .map((rule) => references.findIndex((reference) => isSameSentence(rule, reference)))
      .filter((index) => index >= 0)
      .sort((left, right) => left - right);
  return {
    hookIndex: getIndexes('hook')[0],
    includedIndexes: getIndexes('included'),
    excludedIndexes: getIndexes('excluded'),
  };
}
