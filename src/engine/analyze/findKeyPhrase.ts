import type { Token } from './vocabulary';

export interface KeyPhrase {
  text: string;
  stems: string[];
}

interface PhraseCount {
  tokens: Token[];
  count: number;
  articleCount: number;
}

function toKeyPhrase({ tokens, count, articleCount }: PhraseCount): KeyPhrase {
  const needsArticle = articleCount > count / 2 && !tokens[1].word.endsWith('s');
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
    for (let index = 1; index < tokens.length - 1; index += 1) {
      const first = tokens[index];
      const second = tokens[index + 1];
      if (first.stem === null || second.stem === null) continue;
      const before = tokens[index - 1];
      const after = tokens[index + 2];
      const isBounded =
        before.stem === null && (!after || after.stem === null || after.isVerb);
      const hasVerb =
        first.classes.verb ||
        second.classes.verb ||
        first.isPastTense ||
        second.isPastTense ||
        (first.isVerb &&
          (before.word === 'to' ||
            before.classes.subjectPronoun ||
            before.classes.auxiliary));
      if (!isBounded || hasVerb || second.word.endsWith('ly')) continue;
      const key = `${first.word} ${second.word}`;
      const phrase = phrases.get(key) ?? {
        tokens: [first, second],
        count: 0,
        articleCount: 0,
      };
      phrase.count += 1;
      if (before.classes.determiner) phrase.articleCount += 1;
      phrases.set(key, phrase);
    }
  }
  return [...phrases.values()]
    .filter(({ count }) => count >= minFrequency)
    .sort((left, right) => right.count - left.count)
    .map(toKeyPhrase)
    .find(isAccepted);
}
