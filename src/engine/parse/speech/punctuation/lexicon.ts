import { parsePhrases } from '../../../text/wordList';
import { AUXILIARIES, CONJUNCTIONS, SUBJECTS, SUBORDINATORS } from '../speechWords';

/** How the model sees a word. The ids are indexes in `Lexicon.symbols`. */
export interface WordEntry {
  /** The word's own id if it is frequent, else `classId`. */
  wordId: number;
  /** A fitted cluster of words that occur in similar contexts. */
  classId: number;
  /** The word's role at distance 1, or 0. The ids of the greater distances follow it. */
  roleId: number;
  isSubordinator: boolean;
  isSubject: boolean;
  /** The usual spelling of a name or an acronym. */
  spelling: string | null;
}

export interface Lexicon {
  /** The values that an attribute can have: "NONE", roles, classes, then frequent words. */
  symbols: string[];
  /** The number of symbols before the first word. */
  wordOffset: number;
  entries: Map<string, WordEntry>;
  /** For a pair such as "new york", the spelling of its first word. */
  pairSpellings: Map<string, string>;
}

export interface LexiconText {
  frequentWords: string;
  wordClasses: string;
  capitalizedWords: string;
}

/** The greatest distance, in words, at which a role is a feature. */
export const ROLE_RANGE = 8;
const ROLES = {
  SUBORDINATOR: SUBORDINATORS,
  CONJUNCTION: CONJUNCTIONS,
  AUXILIARY: AUXILIARIES,
  SUBJECT: SUBJECTS,
};
const SHAPE_PATTERN = /\d|(?:ing|ed|ly|'s|al|ic|ive|ble|ous|ize|ss|s)$/;

/** The name under which a rare word finds its class, such as "-ing", or "-7" for a number. */
export function getShape(word: string): string {
  return `-${SHAPE_PATTERN.exec(word.slice(-3))?.[0] ?? ''}`;
}

export function hasRole(word: string): boolean {
  return Object.values(ROLES).some((words) => words.has(word));
}

/** The entry of the words that the model knows only by their class. */
export function createClassEntry(classId: number): WordEntry {
  return {
    wordId: classId,
    classId,
    roleId: 0,
    isSubordinator: false,
    isSubject: false,
    spelling: null,
  };
}

/** `word` is in lowercase. The lexicon has an entry for every shape. */
export function getEntry({ entries }: Lexicon, word: string): WordEntry {
  return entries.get(word) ?? (entries.get(getShape(word)) as WordEntry);
}

/** Parses lines of the form "key: value". */
export function parseLines(text: string): string[][] {
  return text
    .trim()
    .split('\n')
    .map((line) => line.split(': '));
}

function addSpellings(lexicon: Lexicon, capitalizedWords: string): void {
  for (const spelling of parsePhrases(capitalizedWords)) {
    const key = spelling.toLowerCase();
    if (key.includes(' ')) {
      lexicon.pairSpellings.set(key, spelling.split(' ')[0]);
      continue;
    }
    // The fields are listed so that every entry has the same hidden class.
    const { wordId, classId, roleId, isSubordinator, isSubject } = getEntry(lexicon, key);
    lexicon.entries.set(key, {
      wordId,
      classId,
      roleId,
      isSubordinator,
      isSubject,
      spelling,
    });
  }
}

export function parseLexicon({
  frequentWords,
  wordClasses,
  capitalizedWords,
}: LexiconText): Lexicon {
  const symbols = ['NONE'];
  const roleIds = new Map<string, number>();
  for (const [role, words] of Object.entries(ROLES)) {
    words.forEach((word) => roleIds.set(word, symbols.length));
    for (let distance = 1; distance <= ROLE_RANGE; distance += 1)
      symbols.push(`${role}${distance}`);
  }
  const entries = new Map<string, WordEntry>();
  for (const [name, words] of parseLines(wordClasses)) {
    const classId = symbols.push(name) - 1;
    const entry = createClassEntry(classId);
    words.split(' ').forEach((word) => entries.set(word, entry));
  }
  const lexicon: Lexicon = {
    symbols,
    wordOffset: symbols.length,
    entries,
    pairSpellings: new Map(),
  };
  for (const word of frequentWords.trim().split(/\s/))
    entries.set(word, {
      wordId: symbols.push(word) - 1,
      classId: getEntry(lexicon, word).classId,
      roleId: roleIds.get(word) ?? 0,
      isSubordinator: SUBORDINATORS.has(word),
      isSubject: SUBJECTS.has(word),
      spelling: null,
    });
  addSpellings(lexicon, capitalizedWords);
  return lexicon;
}
