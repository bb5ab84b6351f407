import type { Token } from './vocabulary';

interface KeyPhrase {
  text: string;
  stems: string[];
}

interface PhraseCount {
  tokens: Token[];
  count: number;
  articleCount: number;
}

const SENTENCE_START: Pick<Token, 'stem' | 'word' | 'classes'> = {
  stem: null,
  word: '',
  classes: {},
};
/** Nouns too general to name a subject. */
const GENERAL_NOUN_PATTERN =
  /^(?:people|person|time|days?|weeks?|months?|years?|hours?|minutes?|parts?|examples?|points?|users?|chapters?|conversations?|questions?|life|world|others?)$/;

const MIN_PLURAL_RATIO = 0.3;
const ARTICLES = new Set(['a', 'an', 'the', 'your', 'our', 'my']);

function toKeyPhrase({ tokens, count, articleCount }: PhraseCount): KeyPhrase {
  const needsArticle = articleCount >= count / 2 && !tokens[1].word.endsWith('s');
  return {
    text: (needsArticle ? 'the ' : '') + tokens.map(({ text }) => text).join(' '),
    stems: tokens.map(({ stem }) => stem ?? ''),
  };
}

/**
 * The most frequent two-word noun phrase that satisfies `isAccepted`, with "the" where the
 * author mostly uses a determiner.
 */
export function findKeyPhrase(
  tokenLists: Token[][],
  minFrequency: number,
  isAccepted: (phrase: KeyPhrase) => boolean
): KeyPhrase | undefined {
  const phrases = new Map<string, PhraseCount>();
  for (const tokens of tokenLists) {
    for (let index = 0; index < tokens.length - 1; index += 1) {
      const first = tokens[index];
      const second = tokens[index + 1];
      if (first.stem === null || second.stem === null) continue;
      const before = tokens[index - 1] ?? SENTENCE_START;
      const after = tokens[index + 2];
      const isBounded =
        before.stem === null &&
        (!after || (after.stem === null && !after.classes.filler) || after.isVerb);
      const hasVerb =
        first.classes.verb ||
        second.classes.verb ||
        first.isPastTense ||
        second.isPastTense ||
        (first.isVerb &&
          (before.word === 'to' ||
            before.classes.subjectPronoun ||
            before.classes.auxiliary));
      if (
        !isBounded ||
        hasVerb ||
        first.word.endsWith('ly') ||
        second.isModifier ||
        GENERAL_NOUN_PATTERN.test(second.word)
      )
        continue;
      const key = `${first.word} ${second.word}`;
      const phrase = phrases.get(key) ?? {
        tokens: [first, second],
        count: 0,
        articleCount: 0,
      };
      phrase.count += 1;
      // A capital that only opens a sentence is not the phrase's own.
      if (!first.isCapitalized) phrase.tokens = [first, second];
      if (ARTICLES.has(before.word)) phrase.articleCount += 1;
      phrases.set(key, phrase);
    }
  }
  return [...phrases.values()]
    .filter(({ count }) => count >= minFrequency)
    .sort((left, right) => right.count - left.count)
    .map(toKeyPhrase)
    .find(isAccepted);
}

/**
 * The spelling of `stem` that can stand with no article: a plural, or a noun that the author
 * uses directly after a preposition. Null when `stem` is rare or not clearly a noun.
 */
export function findKeyNoun(
  tokenLists: Token[][],
  stem: string,
  minFrequency: number
): string | null {
  let [frequency, pluralCount] = [0, 0];
  const bareCounts = new Map<string, number>();
  for (const tokens of tokenLists) {
    tokens.forEach((token, index) => {
      if (token.stem !== stem) return;
      frequency += 1;
      if (token.word.endsWith('s')) pluralCount += 1;
      const before = tokens[index - 1] ?? SENTENCE_START;
      const endsPhrase = !tokens[index + 1]?.stem && !tokens[index + 1]?.isNumber;
      const isPlural =
        /[^su']s$/.test(token.word) &&
        !(token.isVerb && before.classes.demonstrative) &&
        (before.classes.determiner ?? before.classes.preposition ?? !token.isVerb);
      const isBare =
        before.classes.preposition &&
        before.word !== 'to' &&
        !token.isVerb &&
        !token.word.endsWith('ing');
      if (
        index > 0 &&
        endsPhrase &&
        (isPlural || isBare) &&
        !GENERAL_NOUN_PATTERN.test(token.word)
      ) {
        bareCounts.set(token.text, (bareCounts.get(token.text) ?? 0) + 1);
      }
    });
  }
  const [best] = [...bareCounts].sort((left, right) => right[1] - left[1]);
  // A rare plural is not how the author names the subject.
  const isUsual =
    best && (!best[0].endsWith('s') || pluralCount >= MIN_PLURAL_RATIO * frequency);
  return isUsual && frequency >= minFrequency ? best[0] : null;
}
