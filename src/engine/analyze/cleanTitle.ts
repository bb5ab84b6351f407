import { EMOJI_SOURCE } from '../sentences/emoji';
import { capitalize, toHeadline } from '../text/sentenceCase';
import { INTRODUCTION_HEADING_PATTERN } from './lexicon/patterns';
import { hasWords } from './quality';
import type { Unit } from './types';

/** A tag or an issue number before the title, or an episode number after it. */
const TITLE_AFFIX_PATTERN =
  /^\[[^\]]{1,20}\] |^(?:[A-Z]*#\d+:?|(?:Ep(?:isode|\.)? )?\d+:) | \((?:Week|Ep(?:isode|\.)?) \d+\)$/g;
/** What a browser tab or a download adds to a video's title. */
const VIDEO_AFFIX_PATTERN = /^\d{4}-\d\d-\d\d\S* - | - YouTube$| \[[\w-]{11}\]$/g;
/** A guest's name after the title of a recording. */
const GUEST_PATTERN =
  / (?:[–—-] |\(|(?:with|ft\.|feat\.) )(?:Dr\. )?[A-Z][a-z]+ [A-Z][a-z]+\)?$/;
/** A note's file name, such as "my-first-year.md". In capitals, as "AGENTS.md", it is a subject. */
const FILE_NAME_PATTERN = /^([A-Z]?[a-z\d]+(?:[-_][A-Za-z\d]+)*)\.(?:md|txt)$/;
/** A category emoji before the title, or a hashtag or a tag after it. */
const TITLE_TAG_PATTERN = new RegExp(
  String.raw`^(?:${EMOJI_SOURCE} ?)+(?=\S)|(?: #[a-z]\w+)+$| \[[^\]]{1,20}\]$`,
  'g'
);
/** The number of a part in a series, whose other parts the output does not have. */
const PART_NUMBER_PATTERN =
  /^\((?:part|pt)[^)]{1,8}\) |(?<=\S \S+)(?:[,:]| [–—-])? \(?(?:part |pt\.? ?)(?:\d+|[IV]+|one|two|three)(?: of \d+)?\)?$/i;
const PERSON_NAME_PATTERN = /^[A-Z][a-z]+ [A-Z][a-z]+$/;
const PAGE_NAME_PATTERN = /^(?:about|readme|index|home|blog|post|transcript)$/i;

/** True when `units` use one of the lowercase `words` outside a URL, so that it is no name. */
function hasCommonWord(words: string[], units: Unit[]): boolean {
  return units.some(
    (unit) =>
      !unit.text.includes('://') && unit.tokens.some(({ text }) => words.includes(text))
  );
}

/** `title` without the author's name before " | ", or the name of an author or a site after it. */
function removeSourceName(title: string, units: Unit[]): string {
  const [first, second] = title.split(' | ');
  if (second === undefined) return title;
  const opensWithName =
    PERSON_NAME_PATTERN.test(first) &&
    !hasCommonWord(first.toLowerCase().split(' '), units);
  return opensWithName ? second : title.slice(0, title.lastIndexOf(' | '));
}

function removeTags(title: string): string {
  const text = FILE_NAME_PATTERN.exec(title)?.[1].replace(/[-_]/g, ' ') ?? title;
  // An emoji can stand before or after an issue number.
  return text
    .replace(TITLE_TAG_PATTERN, '')
    .replace(TITLE_AFFIX_PATTERN, '')
    .replace(TITLE_TAG_PATTERN, '')
    .replace(PART_NUMBER_PATTERN, '')
    .replace(/\[([^\]]+)\]/g, '$1');
}

function removeGuest(title: string, units: Unit[]): string {
  const words: string[] =
    GUEST_PATTERN.exec(title)?.[0]
      .toLowerCase()
      .match(/[a-z]+(?=\)?$| [a-z]+\)?$)/g) ?? [];
  return hasCommonWord(words, units) ? title : title.replace(GUEST_PATTERN, '');
}

/** `title` without tags, numbers and the names of its author or site. Null when it names no subject. */
export function cleanTitle(
  title: string,
  units: Unit[],
  isSpeech: boolean
): string | null {
  if (
    !hasWords(title) ||
    INTRODUCTION_HEADING_PATTERN.test(title) ||
    PAGE_NAME_PATTERN.test(title)
  )
    return null;
  const text = isSpeech
    ? removeGuest(title.replace(VIDEO_AFFIX_PATTERN, ''), units)
    : title;
  return capitalize(toHeadline(removeTags(removeSourceName(text, units))));
}
