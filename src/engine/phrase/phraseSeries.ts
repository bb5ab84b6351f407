import { isItemStart } from '../analyze/isItemStart';
import { splitBefore } from '../analyze/outline/segments';
import { lowercaseTitle, toSentenceCase } from '../analyze/titleCase';
import type { SourceAnalysis } from '../analyze/types';
import type { Excerpt } from '../plan/types';
import { isTerminated, terminate, trimSeparator } from '../text/sentenceCase';

/** True for an entry that is no sentence, such as "Rent and utilities". */
function isBarePhrase({ unit, text }: Excerpt): boolean {
  return (
    (isItemStart(unit) || unit.kind === 'heading') &&
    unit.isFragment &&
    !unit.isImperative &&
    !isTerminated(text) &&
    !/ (?:and|or)$/.test(text)
  );
}

/** `text` for use after a comma. It keeps its capitals when one of them may belong to a name. */
function lowercasePhrase(text: string, analysis: SourceAnalysis): string {
  const sentence = toSentenceCase(text, analysis);
  return / [A-Z]/.test(sentence) ? text : lowercaseTitle(sentence, analysis);
}

/** The runs of `excerpts` that share a line: the details of each entry, and in an inline layout a list of heads alone. */
function findRuns(excerpts: Excerpt[], isInline: boolean): Excerpt[][] {
  const hasDetails = excerpts.some(({ listRole }) => listRole === 'detail');
  const role = isInline && !hasDetails ? 'head' : 'detail';
  return splitBefore(
    excerpts,
    ({ listRole }, [first]) => listRole !== first.listRole
  ).filter((run) => run.length > 1 && run[0].listRole === role);
}

/** By excerpt: its text in a series, "Rent, food, travel.", for each run that has only bare phrases. */
export function phraseSeries(
  analysis: SourceAnalysis,
  excerpts: Excerpt[],
  isInline: boolean
): Map<Excerpt, string> {
  const texts = new Map<Excerpt, string>();
  if (!analysis.isEnglish) return texts;
  for (const run of findRuns(excerpts, isInline)) {
    if (!run.every(isBarePhrase)) continue;
    const phrases = run.map(({ text }) => trimSeparator(text));
    const mark = phrases.some((phrase) => /[,:]/.test(phrase)) ? ';' : ',';
    phrases.forEach((phrase, position) => {
      const text = position === 0 ? phrase : lowercasePhrase(phrase, analysis);
      texts.set(run[position], position < run.length - 1 ? text + mark : terminate(text));
    });
  }
  return texts;
}
