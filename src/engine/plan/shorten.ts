import { getPronounDependency, isFragment, isImperative } from '../analyze/grammar';
import type { Unit } from '../analyze/types';
import { countWords, hasCjk } from '../text/countWords';
import { capitalize, terminate } from '../text/sentenceCase';
import { createExcerpt } from './excerpts';
import type { Excerpt } from './types';

const MIN_CLAUSE_WORD_COUNT = 5;
const MAX_SHORTENED_LENGTH = 600;
const PARENTHESIS_PATTERN = / \([^()]*\)/g;
const QUALIFIER_PATTERN =
  /\b(?:but|not|unless|except|only|until|yet|though|although|if)\b|n['’]t/i;
/** "It is not just X", "It is one thing to X" and "The more you X" are halves of statements. */
const HALF_STATEMENT_PATTERN =
  /(?:\bnot|n['’]t) (?:only|just|about|merely|simply)\b|\bone thing to |(?:^|, )the (?:more|less) /i;
/** "The goal is not X" before a semicolon or a dash, after which the goal is stated. */
const DENIAL_PATTERN = /(?:\b(?:is|are|was|were)(?: not|n['’]t)|['’](?:s|re|m) not) /;
const STRONG_SEPARATOR_PATTERN = /[;—–-]/;
/** A last clause that opens with a condition or a time and has not reached its main clause. */
const UNFINISHED_CLAUSE_PATTERN =
  /(?:\b(?:that|because|but|and|so)|[,;:]) (?:if|when|whenever|after|before|with|while|once|although|(?:any|each|every) time) [^,]*$/;
/** The first half of the subject in "my partner and I left" or "Maria and I left". */
const PARTIAL_SUBJECT_PATTERN =
  /\b(?:(?:[Mm]y|[Oo]ur) (?:\w+ )?\w+|[A-Z][a-z]+|you|s?he)$/;
/** An insertion after which the main clause goes on: ", such as X, to…". */
const INSERTION_PATTERN =
  /^, (?:such as|including|especially|even|which|where|whether|whatever|no matter) .*, (?:to|of|is|are|was|were|can|will|has|have) /;
/** A tail that holds the rest of the main clause: after a second dash, or from a late predicate. */
const RESUMPTION_PATTERN = /^(?: ?—| [–-] ).*(?:—| [–-] )|, (?:is|are|was|were) /;
/** The start of a trailing clause that the main clause does not need. */
const TRAILING_CLAUSE_PATTERN =
  /; | ?— ?| [–-] (?!\d)|, (?=which |where |so (?!that)|and (?:I|we|you|it|they|that|this|there|the|then|for|in|if|when|now|so|my|our|your|most|as)\b|because |especially |such as |including |even |whether |whatever |no matter |regardless |and (?:how|what|why) |(?:mak|allow|giv|help|leav|lett|ensur|creat|reflect|result)ing )| (?=because (?!of)|so that |so you can |in order to |and (?:how|why) (?:it|you|we|they) |and (?:I|we) \w+ \w)/g;
const FOREIGN_TRAILING_CLAUSE_PATTERN = /; | [—–] |[；，]/g;
const COORDINATION_PATTERN =
  /; |, (?=(?:and|but|so) (?:I|we|you|it|they|he|she|the|my|our)\b)|[；，]/;
const CIRCUMSTANCE_PATTERN =
  /^(?:As (?!long|soon|much|well|in,)|With |After |Since |Because |Over |During |Throughout )[^,]+, (.+)$/;
/** An opening clause that is a condition, a concession or an attribution, or that "would" depends on. */
const ESSENTIAL_OPENING_PATTERN =
  /^[^,]*\b(?:if|though|puts? it|says?|said|writes|wrote|notes)\b|^With [^,]+, \w+ [wc]ould /;
/** After "but", these words compare with the first clause or omit its verb: "I still do". */
const DEPENDENT_TAIL_PATTERN =
  /\b(?:also|too|it|them|so|still|more|better|instead)\b|^\w+ (?:\w+ )?(?:do|did|have|am|can|will)(?:[.!,]| (?:out|for|in|on|at|with|when|because|now) )/;
const MAIN_TAIL_PATTERN = /^(.+?)(?:[:;]|, but) (.+)$/;
const OPEN_ENDING_PATTERN =
  /\b(?:a|an|the|and|or|but|to|of|in|on|for|with|at|by|from|is|are|was|were|be|that|just|simply|mostly|partly|probably|perhaps|likely|largely|mainly|only|not|it['’]s|that['’]s|because|if|when|in (?:large )?part|with this)$/i;
const INTRODUCTORY_PATTERN =
  /^(?:if|when|whenever|while|although|though|because|since|after|before|once|as|unless|whether|with|for|to|in|by|despite|instead|rather|even|\w+ing)\b/i;
/** "For six years I worked": a short prepositional phrase needs no comma before the subject. */
const ADVERBIAL_OPENING_PATTERN =
  /^(?:for|in|by|after|with) (?!I |we |you )(?:\w+ ){1,3}(?:I|we) /i;
const DATE =
  '(?:in (?:19|20)\\d\\d|last (?:year|month|week|summer|winter)|(?:a few|a couple of|\\w+) (?:year|month|week|day)s? ago)';
const DATE_PATTERN = new RegExp(`^${DATE},? (?=I |we )| ${DATE}(?=[.!]$)`, 'i');
const MAX_DATED_WORD_COUNT = 11;
const shortFormsByUnit = new WeakMap<Unit, Excerpt[]>();

function hasOpenEnclosure(text: string): boolean {
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return count(/"/g) % 2 === 1 || count(/[(“]/g) !== count(/[)”]/g);
}

/** Reports whether `head`, a prefix of the text of `unit`, contains a main clause. */
export function hasMainClause(head: string, unit: Unit): boolean {
  const mainClause =
    INTRODUCTORY_PATTERN.test(head) && !ADVERBIAL_OPENING_PATTERN.test(head)
      ? /, (.+)/.exec(head)?.[1]
      : head;
  if (
    !mainClause ||
    countWords(mainClause) < 3 ||
    OPEN_ENDING_PATTERN.test(head) ||
    UNFINISHED_CLAUSE_PATTERN.test(head)
  )
    return false;
  const words = new Set(mainClause.split(/[\s,]+/));
  return (
    unit.isImperative ||
    unit.tokens.some(
      ({ text, classes }) =>
        words.has(text) &&
        (classes.auxiliary ?? classes.irregularPast ?? classes.subjectPronoun)
    )
  );
}

/** The main statement after a colon, a semicolon or "but", when it is a command or has a personal subject. */
function findTail(text: string, { tokens, isNarrative }: Unit): string[] {
  const match = MAIN_TAIL_PATTERN.exec(text);
  const boundary = tokens.findIndex(
    ({ word }, index) =>
      word === ':' || word === ';' || (word === 'but' && tokens[index - 1]?.word === ',')
  );
  if (
    !match ||
    boundary < 0 ||
    countWords(match[2]) < MIN_CLAUSE_WORD_COUNT ||
    hasOpenEnclosure(match[2])
  )
    return [];
  const tailTokens = tokens.slice(boundary + 1);
  const hasSubject = !isNarrative && /^(?:I|we|you)\b/i.test(match[2]);
  const isConditional = /\b(?:if|when|unless)\b/i.test(match[1]);
  const isIndependent =
    !isConditional &&
    getPronounDependency(tailTokens, match[2]) === 0 &&
    !DEPENDENT_TAIL_PATTERN.test(match[2]);
  // In "Both feel right, but lose the point" the verb shares the first clause's subject.
  const isCommand =
    isImperative(tailTokens) &&
    (tokens[boundary].word !== 'but' ||
      tokens.slice(0, boundary).some(({ classes }) => classes.subjectPronoun) ||
      isImperative(tokens));
  return isIndependent && (hasSubject || isCommand) ? [capitalize(match[2])] : [];
}

/** `text` without an opening clause of time or circumstance. A condition is never removed. */
function dropIntroduction(text: string, { tokens }: Unit): string[] {
  const mainClause = CIRCUMSTANCE_PATTERN.exec(text)?.[1];
  if (
    !mainClause ||
    countWords(mainClause) < MIN_CLAUSE_WORD_COUNT ||
    ESSENTIAL_OPENING_PATTERN.test(text)
  )
    return [];
  const mainTokens = tokens.slice(tokens.findIndex(({ word }) => word === ',') + 1);
  // In "As a designer, a marketer or a teacher, you…" the first comma is within a series.
  const nextCommaIndex = mainTokens.findIndex(({ word }) => word === ',');
  if (nextCommaIndex > 0 && isFragment(mainTokens.slice(0, nextCommaIndex))) return [];
  const opensClause =
    mainTokens[0]?.classes.subjectPronoun ??
    mainTokens[0]?.classes.determiner ??
    isImperative(mainTokens);
  return opensClause &&
    getPronounDependency(mainTokens, mainClause) === 0 &&
    (isImperative(mainTokens) || !isFragment(mainTokens))
    ? [capitalize(mainClause)]
    : [];
}

/** A short account of the author's without its date: "I left my job in 2021." */
function dropDate(text: string, { isNarrative, isFirstPerson, size }: Unit): string[] {
  if (
    !isNarrative ||
    !isFirstPerson ||
    size.wordCount > MAX_DATED_WORD_COUNT ||
    QUALIFIER_PATTERN.test(text)
  )
    return [];
  const undated = text.replace(DATE_PATTERN, '');
  return undated !== text && countWords(undated) >= MIN_CLAUSE_WORD_COUNT
    ? [capitalize(undated)]
    : [];
}

function createShortForms(unit: Unit, isEnglish: boolean): string[] {
  const { standaloneText } = unit;
  if (unit.isQuestion || unit.needsNext || standaloneText.length > MAX_SHORTENED_LENGTH)
    return [];
  const hasQuotation = /["“]/.test(standaloneText);
  const text = hasQuotation
    ? standaloneText
    : standaloneText.replace(PARENTHESIS_PATTERN, (aside) =>
        QUALIFIER_PATTERN.test(aside) ? aside : ''
      );
  const heads: string[] = [];
  for (const match of text.matchAll(
    isEnglish ? TRAILING_CLAUSE_PATTERN : FOREIGN_TRAILING_CLAUSE_PATTERN
  )) {
    const head = text.slice(0, match.index);
    const tail = text.slice(match.index);
    // "It fails not because X" and "X, so long as not Y" change meaning without their tail.
    const isQualified =
      QUALIFIER_PATTERN.test(tail) ||
      HALF_STATEMENT_PATTERN.test(head) ||
      (STRONG_SEPARATOR_PATTERN.test(match[0]) && DENIAL_PATTERN.test(head)) ||
      (tail.includes('because') && QUALIFIER_PATTERN.test(head));
    // With no comma, a purpose or a reason may belong to a definition or to a list's last item.
    const isRestrictive =
      match[0] === ' ' &&
      !tail.startsWith(' and') &&
      / (?:is|are) (?:an?|the) |, .*, /.test(head);
    const endsSeries =
      tail.startsWith(', and') &&
      head.includes(', ') &&
      (!INTRODUCTORY_PATTERN.test(head) || /, .*, /.test(head));
    if (
      isRestrictive ||
      endsSeries ||
      (tail.startsWith(' and I ') && PARTIAL_SUBJECT_PATTERN.test(head)) ||
      INSERTION_PATTERN.test(tail) ||
      RESUMPTION_PATTERN.test(tail) ||
      countWords(head) < MIN_CLAUSE_WORD_COUNT ||
      isQualified ||
      hasOpenEnclosure(head) ||
      /[—–]| - /.test(head)
    )
      continue;
    if (!isEnglish || hasMainClause(head, unit)) heads.unshift(terminate(head));
  }
  const tails =
    isEnglish && !hasQuotation
      ? [
          ...findTail(text, unit),
          ...[text, ...heads].flatMap((form) => dropIntroduction(form, unit)),
        ]
      : [];
  const undated = isEnglish && !hasQuotation ? dropDate(text, unit) : [];
  return [...(text === standaloneText ? [] : [text]), ...undated, ...heads, ...tails];
}

/** Shorter complete sentences with the meaning of `unit`. */
export function getShortForms(unit: Unit, isEnglish: boolean): Excerpt[] {
  let shortForms = shortFormsByUnit.get(unit);
  if (!shortForms) {
    shortForms = createShortForms(unit, isEnglish).map((text) =>
      createExcerpt(unit, unit.kind === 'sentence' ? terminate(text) : text)
    );
    shortFormsByUnit.set(unit, shortForms);
  }
  return shortForms;
}

/** Splits `text` into two independent clauses, or returns null. */
export function splitClauses(text: string): [string, string] | null {
  const match = COORDINATION_PATTERN.exec(text);
  if (!match) return null;
  const head = text.slice(0, match.index);
  const tail = text.slice(match.index + match[0].length);
  const isComplete =
    Math.min(countWords(head), countWords(tail)) >=
      (hasCjk(text) ? MIN_CLAUSE_WORD_COUNT : 4) &&
    !hasOpenEnclosure(head) &&
    (!INTRODUCTORY_PATTERN.test(head) || head.includes(', '));
  return isComplete ? [terminate(head), capitalize(tail)] : null;
}
