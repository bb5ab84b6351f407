import { createWordSet } from '../sentences/wordLists';

const SAMPLE_LENGTH = 800;
/** Fewer foreign words than this share of a text are loanwords. */
const MIN_FOREIGN_RATIO = 0.06;

/** Frequent English words that are not words of the languages below. */
const ENGLISH_WORDS = createWordSet(`
  the and of to that it you your for with this are be have has had not but they their we
  our my from at by or what when how why who which can if about than then there more most
  one out up it's don't i'm into just should would get make every before after only were
  been because these some like first never always
`);

/** Frequent words of other Latin-script languages that are not English words. */
const FOREIGN_WORDS = createWordSet(
  [
    'de la el los las que y en un una por para con del se su es lo como más pero muy tu', // Spanish
    'cada sin cuando qué al le les des du et une est dans qui pas sur vous nous je', // French
    'avec ce il au à votre sont ne der und das ist nicht ein eine zu mit ich sie auf für', // German
    'wir dem von sich auch oder wenn bei di che è della non sono gli più anche si', // Italian
    'não uma em é você da dos mais seu sua ao na het een niet voor zijn ik dat te', // Portuguese, Dutch
    'och att det som är på inte og er ikke jeg för nie się jest że jak', // Nordic, Polish
    've bir bu için ile çok yang untuk dengan tidak ini itu ang ng mga sa', // Turkish, Indonesian, Tagalog
    'ja ei että și să este și và là của không có kwa wa hai ke ki nahi', // Finnish, Romanian, Vietnamese, Swahili, Hindi
  ].join(' ')
);

const NON_LATIN_LETTER_PATTERN =
  /[\u0370-\u1dff\u1f00-\u1fff\u3040-\u9fff\uac00-\ud7af]/g;
const LATIN_WORD_PATTERN = /[a-z'\u00df-\u024f\u1e00-\u1eff]+/g;
/** A capitalised word inside a sentence is usually a name, which has no language. */
const URL_OR_NAME_PATTERN = /https?:\S+|(?<=[a-z] )[A-Z][a-z]\S*/g;
/** Words and endings that are typical of English but not exclusive to it. */
const WEAK_ENGLISH_PATTERN = /^(?:in|is|on|i)$|(?:ing|ly|ed)$/;
const ACCENT_PATTERN = /[^a-z']/;

/** The start and the middle of `text`, so that a foreign epigraph does not decide. */
function getSample(text: string): string {
  if (text.length <= SAMPLE_LENGTH) return text;
  const middle = Math.floor(text.length / 2);
  const halfLength = SAMPLE_LENGTH / 2;
  return `${text.slice(0, halfLength)} ${text.slice(middle, middle + halfLength)}`;
}

/**
 * Terse notes may have no function word at all, so Latin-script text counts as English
 * unless the evidence for another language is stronger.
 */
export function isEnglishText(text: string): boolean {
  const sample = getSample(text).replace(URL_OR_NAME_PATTERN, '').toLowerCase();
  const words = sample.match(LATIN_WORD_PATTERN) ?? [];
  const nonLatinLetterCount = sample.match(NON_LATIN_LETTER_PATTERN)?.length ?? 0;
  if (nonLatinLetterCount > 2 * words.length) return false;

  let englishScore = 0;
  let foreignScore = 0;
  for (const word of words) {
    if (ENGLISH_WORDS.has(word)) englishScore += 1;
    else if (FOREIGN_WORDS.has(word)) foreignScore += 1;
    else if (ACCENT_PATTERN.test(word)) foreignScore += 0.5;
    else if (WEAK_ENGLISH_PATTERN.test(word)) englishScore += 0.5;
  }
  return (
    foreignScore <= englishScore ||
    foreignScore < Math.max(1, words.length * MIN_FOREIGN_RATIO)
  );
}
