import { createWordSet } from '../sentences/wordLists';
import { terminate, trimSeparator } from '../text/sentenceCase';
import type { Unit } from './types';
import { WORD_ENTRIES } from './wordEntries';

/** Words outside the closed classes that take what follows as their complement. */
const OPEN_WORDS = createWordSet(`
  that here either got including includes included following follows example e.g. says
  said wrote writes argues asks explains asserts need wonder using namely headed titled
  entitled called named labelled labeled involves involve contains contain requires require
  states stated reads recommends suggests
`);
/** Before a verb, these words show that it is not a noun: "to track", "that means". */
const VERB_MARKERS = createWordSet('to that this which it you');
/** Any word after one of these is a verb. */
const SUBJECTS = createWordSet('i we he she they');
const TAIL_LENGTH = 40;

/** True when `clause`, a lead-in without its colon, is not a sentence without what follows. */
function hasOpenEnding(clause: string): boolean {
  const words = clause.slice(-TAIL_LENGTH).toLowerCase().replaceAll('’', "'").split(' ');
  const word = words[words.length - 1];
  if (OPEN_WORDS.has(word)) return true;

  const classes = WORD_ENTRIES.get(word)?.classes ?? {};
  const isFunctionWord =
    classes.preposition ??
    classes.conjunction ??
    classes.subordinator ??
    classes.subjectPronoun ??
    classes.auxiliary ??
    classes.demonstrative;
  if (isFunctionWord ?? classes.verb) return true;

  const baseForm = word.endsWith('s') ? word.slice(0, -1) : word;
  const isVerb = classes.nounOrVerb ?? WORD_ENTRIES.get(baseForm)?.isBaseVerb ?? false;
  const previousWord = words.at(-2) ?? '';
  return SUBJECTS.has(previousWord) || (isVerb && VERB_MARKERS.has(previousWord));
}

export function endsWithColon({ text }: Unit): boolean {
  return text.endsWith(':') || text.endsWith('：');
}

/** The text of a colon's lead-in as a sentence, or null when it needs its list. */
export function closeLeadIn(text: string): string | null {
  const clause = trimSeparator(text);
  return hasOpenEnding(clause) ? null : terminate(clause);
}
