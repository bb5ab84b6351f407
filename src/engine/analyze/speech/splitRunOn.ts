import { NON_FINAL_WORDS } from '../../parse/speech/speechWords';
import { countWords } from '../../text/countWords';
import { capitalize } from '../../text/sentenceCase';

const MIN_RUN_ON_LENGTH = 125;
const MIN_CLAUSE_WORD_COUNT = 6;
const SUBJECT =
  "(?:I|we|you|they|he|she|it|there|(?:that|this)(?=['’]s| is| was| means))(?:['’]\\w+)?";
/** The text between two independent clauses. The group is the conjunction. */
const JOINT_PATTERN = new RegExp(
  `(?:(?:,|;|\\.\\.\\.) (and then|and so|[Aa]nd|[Bb]ut|[Ss]o),? | (and then|and so|but|and(?= (?:I|we|it['’]s|that['’]s) )) |; )(?=(?:if |when )?${SUBJECT} )`,
  'g'
);
/** A clause with one of these words may govern the next clause too, which a period would change. */
const GOVERNING_PATTERN =
  /\b(?:if|when|whenever|whether|unless|once|while|although|though|as soon as|where|imagine|suppose|say|says|said|like|maybe|not only|not that|between|the (?:fact|idea|reason) (?:is )?that)\b|^(?:because|since|as|after|before)\b|["“(]/i;
const SUBJECT_PATTERN = new RegExp(
  `\\b(?:${SUBJECT}|is|are|was|were|has|can|will) `,
  'i'
);

/** A comma between two clauses that each open with a pronoun. */
const SPLICE_PATTERN = new RegExp(
  `^, ${SUBJECT} (?!(?:think|guess|mean|know|believe|suppose|would say|seems|turns)\\b)[^,]{20}`
);
/** A main clause from its first word, so that it is not the subject or the setting of the next. */
const MAIN_CLAUSE_PATTERN = new RegExp(`^(?:(?:and|but|so|then),? )*${SUBJECT} `, 'i');
/** The clause after the comma may be the content of one of these words, or the other half of a contrast. */
const SPLICE_GOVERNING_PATTERN =
  /\b(?:think|thinking|thought|guess|feel|realized?|mean|means|told|tell|ask|asked|because|since|as|after|before|even|mind|remember|that|what|why|how|who|which|and|but|or|every\w*|no matter|the more|not|never)\b|n['’]t\b|[–—;-] /i;

function isCompleteClause(text: string): boolean {
  return (
    countWords(text) >= MIN_CLAUSE_WORD_COUNT &&
    !NON_FINAL_WORDS.has(text.slice(text.lastIndexOf(' ') + 1).toLowerCase()) &&
    SUBJECT_PATTERN.test(text) &&
    !GOVERNING_PATTERN.test(text)
  );
}

function splitSplice(sentence: string): string[] {
  const index = sentence.indexOf(', ');
  if (index < 0 || !SPLICE_PATTERN.test(sentence.slice(index))) return [sentence];
  const clause = sentence.slice(0, index);
  const remainder = sentence.slice(index + 2);
  const isSplice =
    MAIN_CLAUSE_PATTERN.test(clause) &&
    isCompleteClause(clause) &&
    !SPLICE_GOVERNING_PATTERN.test(clause.replace(MAIN_CLAUSE_PATTERN, ''));
  return isSplice ? [`${clause}.`, ...splitRunOn(capitalize(remainder))] : [sentence];
}

/** Splits a spoken sentence at a comma splice, and a long one also where a conjunction joins two independent clauses. */
export function splitRunOn(sentence: string): string[] {
  if (sentence.endsWith('?')) return [sentence];
  if (sentence.length < MIN_RUN_ON_LENGTH) return splitSplice(sentence);
  for (const match of sentence.matchAll(JOINT_PATTERN)) {
    const clause = sentence.slice(0, match.index).replace(/,$/, '');
    const remainder = sentence.slice(match.index + match[0].length);
    if (!isCompleteClause(clause) || countWords(remainder) < MIN_CLAUSE_WORD_COUNT)
      continue;
    const conjunction = match[1] ?? match[2];
    return [
      ...splitSplice(`${clause}.`),
      ...splitRunOn(capitalize(conjunction ? `${conjunction} ${remainder}` : remainder)),
    ];
  }
  return splitSplice(sentence);
}
