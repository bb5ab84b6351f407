import { OPENING_QUOTE_PATTERN } from './lexicon/patterns';
import { sumWords } from './outline/segments';
import { LAST_RESORT_QUALITY } from './quality';
import type { Unit } from './types';

const ENCLOSURE_PATTERN = /["“”()]/g;
const MAX_ENCLOSURE_UNIT_COUNT = 8;
const MAX_ENCLOSURE_WORD_COUNT = 40;
const SIGN_OFF_START_RATIO = 0.85;
const MAX_SIGN_OFF_UNIT_COUNT = 20;

const MAX_ATTRIBUTION_WORD_COUNT = 16;
/** In a shorter note, a single bullet is content. */
const MIN_ARTICLE_UNIT_COUNT = 12;
const MAX_EPIGRAPH_UNIT_COUNT = 4;
const QUALITY_FACTORS = {
  attribution: 0.1,
  epigraph: LAST_RESORT_QUALITY,
  longEnclosure: LAST_RESORT_QUALITY,
};
const DASH_PATTERN = /^[—–~-]/;

/** A name on a line of its own, or a short line after a dash, which parses as a list of one item. */
function isAttribution(unit: Unit, units: Unit[]): boolean {
  const { index, isListItem, tokens } = unit;
  if (
    unit.kind !== 'sentence' ||
    !unit.isBlockStart ||
    !unit.isBlockEnd ||
    unit.size.wordCount > MAX_ATTRIBUTION_WORD_COUNT
  )
    return false;
  const previous: Unit | undefined = units[index - 1];
  if (isListItem)
    return (
      units.length >= MIN_ARTICLE_UNIT_COUNT &&
      previous?.kind === 'sentence' &&
      !previous.isListItem &&
      !previous.needsNext &&
      !units[index + 1]?.isListItem &&
      !unit.isImperative
    );
  const isName =
    unit.isFragment &&
    tokens.length > 1 &&
    tokens.every((token) => token.isCapitalized || token.isPunctuation || token.isNumber);
  return isName || (DASH_PATTERN.test(unit.text) && tokens[0]?.isCapitalized);
}

/** Demotes each attribution or signature, and the epigraph that one attributes. */
export function demoteAttributions(units: Unit[]): void {
  for (const unit of units) {
    if (!isAttribution(unit, units)) continue;
    unit.quality *= QUALITY_FACTORS.attribution;
    const paragraph = units
      .slice(Math.max(0, unit.index - MAX_EPIGRAPH_UNIT_COUNT), unit.index)
      .filter(({ blockIndex }) => blockIndex === unit.blockIndex - 1);
    const [first] = paragraph;
    const isMotto = first?.index === 0 && paragraph.length === 1 && !first.needsNext;
    if (!first?.isBlockStart || !(isMotto || OPENING_QUOTE_PATTERN.test(first.text)))
      continue;
    for (const quoted of paragraph)
      Object.assign(quoted, {
        isQuoted: true,
        quality: Math.min(quoted.quality, QUALITY_FACTORS.epigraph),
      });
  }
}

/** Sets each list item's `parent`. */
export function linkListItems(units: Unit[]): void {
  // By depth: the unit that introduces the items of that depth.
  let parents: (Unit | null)[] = [];
  for (const unit of units) {
    if (!unit.isListItem) {
      parents = [unit.needsNext ? unit : null];
      continue;
    }
    const { depth } = unit;
    unit.parent = parents[depth] ?? null;
    parents = parents.slice(0, depth + 1);
    parents[depth + 1] = unit;
  }
}

/** The index of the unit that closes what `units[start]` opens, or -1 when none does soon in its paragraph. */
function findEnclosureEnd(units: Unit[], start: number): number {
  let depth = 0;
  let isInStraightQuote = false;
  for (let index = start; index < start + MAX_ENCLOSURE_UNIT_COUNT; index += 1) {
    for (const mark of units[index].text.match(ENCLOSURE_PATTERN) ?? []) {
      if (mark === '"') isInStraightQuote = !isInStraightQuote;
      else depth = Math.max(0, depth + (mark === '(' || mark === '“' ? 1 : -1));
    }
    if (depth === 0 && !isInStraightQuote) return index;
    if (units[index].isBlockEnd) break;
  }
  return -1;
}

/** Keeps the sentences of one quotation or parenthesis together. */
export function linkEnclosures(units: Unit[]): void {
  for (let index = 0; index < units.length; index += 1) {
    const end = findEnclosureEnd(units, index);
    // No excerpt with an enclosure that never closes would be balanced.
    if (end < 0) units[index].quality = 0;
    // A longer enclosure would be divided between two posts or slides.
    const enclosure = end > index ? units.slice(index, end + 1) : [];
    if (sumWords(enclosure) > MAX_ENCLOSURE_WORD_COUNT)
      for (const unit of enclosure) unit.quality *= QUALITY_FACTORS.longEnclosure;
    for (; index < end; index += 1) {
      units[index].needsNext = true;
      units[index + 1].needsPrevious = true;
    }
  }
}

/** Near the end, a paragraph that opens with a farewell or is half promotion starts the sign-off. */
export function demoteSignOff(units: Unit[]): void {
  const tail = units.slice(
    Math.max(
      Math.floor(units.length * SIGN_OFF_START_RATIO),
      units.length - MAX_SIGN_OFF_UNIT_COUNT
    )
  );
  const signOffStart = tail.find(({ isBlockStart, blockIndex, role }) => {
    if (!isBlockStart) return false;
    const paragraph = tail.filter((unit) => unit.blockIndex === blockIndex);
    return (
      role === 'boilerplate' ||
      paragraph.filter((unit) => unit.role === 'boilerplate').length >=
        paragraph.length / 2
    );
  });
  for (const unit of units.slice(signOffStart?.index ?? units.length))
    unit.quality *= 0.45;
}
