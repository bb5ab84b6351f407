import type { Block } from '../parse/types';
import { SENTENCE_STARTERS } from '../sentences/wordLists';
import { countWords } from '../text/countWords';
import { capitalize, toHeadline, trimSeparator } from '../text/sentenceCase';
import { PAGE_REFERENCE_PATTERN } from './lexicon/patterns';
import type { UnitKind, UnitSource } from './types';

const MIN_CONTENTS_COUNT = 3;
const MAX_LABEL_WORD_COUNT = 9;
const MIN_LABELLED_WORD_COUNT = 4;
const LIST_LABEL_PATTERN = /^([^:,.!?"“]{3,48})(?::| [–—-]) /;
/** A cheap precondition of both label patterns, the first of which backtracks. */
const SEPARATOR_PATTERN = /[:–—-] /;
const FIELD_NAME_PATTERN = /^(What|Why|How|When|Where|Who): /;
const BARE_SEPARATOR_PATTERN = /^ (?=(A|[A-Z][a-z]+)\b)/;
const LABEL_SEPARATOR_PATTERN = /^\s*[:：–—-]\s*/;

/** The space in "Rest days You need one a week.", where only a capital ends the bold label. */
function matchBareSeparator(suffix: string): RegExpExecArray | null {
  const match = BARE_SEPARATOR_PATTERN.exec(suffix);
  return match && SENTENCE_STARTERS.has(match[1]) ? match : null;
}

/** Splits "Use tools: automate the dull work." into its label and the rest. */
function splitLabel(sentence: string, block: Block): [string, string] | null {
  const pattern = block.kind === 'list_item' ? LIST_LABEL_PATTERN : FIELD_NAME_PATTERN;
  const prefix =
    block.boldPrefix ??
    (SEPARATOR_PATTERN.test(sentence) ? pattern.exec(sentence)?.[1] : undefined);
  if (!prefix) return null;
  const label = trimSeparator(prefix);
  const suffix = sentence.slice(label.length);
  const separator = LABEL_SEPARATOR_PATTERN.exec(suffix) ?? matchBareSeparator(suffix);
  if (!separator || !sentence.startsWith(label) || /^-\S/.test(suffix)) return null;
  const remainder = suffix.slice(separator[0].length);
  const isLabel =
    countWords(label) <= MAX_LABEL_WORD_COUNT &&
    countWords(remainder) >= MIN_LABELLED_WORD_COUNT;
  return isLabel ? [label, remainder] : null;
}

/** The list items that repeat later headings, when there are enough for a table of contents. */
function findContentsItems(blocks: Block[]): Set<Block> {
  const getName = ({ sentences }: Block): string =>
    toHeadline(sentences.join(' ')).toLowerCase();
  const headingIndexes = new Map<string, number>();
  blocks.forEach((block, index) => {
    if (block.kind === 'heading') headingIndexes.set(getName(block), index);
  });
  if (headingIndexes.size < MIN_CONTENTS_COUNT) return new Set();
  const items = blocks.filter(
    (block, index) =>
      block.kind === 'list_item' && index < (headingIndexes.get(getName(block)) ?? -1)
  );
  return new Set(items.length >= MIN_CONTENTS_COUNT ? items : []);
}

/** Flattens `blocks` into units. `sentenceTexts` omits headings and keeps labels attached. */
export function splitUnits(blocks: Block[]): {
  sources: UnitSource[];
  sentenceTexts: string[];
} {
  const sources: UnitSource[] = [];
  const sentenceTexts: string[] = [];
  let headingIndex = -1;
  const labelParts = blocks.map((block) =>
    block.kind === 'heading'
      ? null
      : splitLabel(block.sentences[0].replace(PAGE_REFERENCE_PATTERN, ''), block)
  );
  const labelCounts = new Map<string, number>();
  for (const [label] of labelParts.filter((parts) => parts !== null))
    labelCounts.set(label, (labelCounts.get(label) ?? 0) + 1);
  const contentsItems = findContentsItems(blocks);
  blocks.forEach((block, blockIndex) => {
    if (contentsItems.has(block)) return;
    const firstIndex = sources.length;
    if (block.kind === 'heading') headingIndex = firstIndex;
    const addUnit = (kind: UnitKind, text: string): void => {
      sources.push({
        index: sources.length,
        kind,
        text: capitalize(text),
        sentenceIndex: kind === 'heading' ? null : sentenceTexts.length - 1,
        blockIndex,
        headingIndex,
        isBlockStart: sources.length === firstIndex,
        isBlockEnd: false,
        isListItem: block.kind === 'list_item',
        depth: block.depth,
        speaker: block.speaker,
      });
    };
    block.sentences.forEach((sentence, index) => {
      if (block.kind === 'heading') return addUnit('heading', toHeadline(sentence));
      sentenceTexts.push(sentence);
      const parts = index === 0 ? labelParts[blockIndex] : null;
      // A label that recurs, such as "Why:", is a field name and not a point.
      if (parts && labelCounts.get(parts[0]) === 1) addUnit('label', parts[0]);
      addUnit(
        'sentence',
        parts ? parts[1] : sentence.replace(PAGE_REFERENCE_PATTERN, '')
      );
    });
    if (sources.length > firstIndex) sources[sources.length - 1].isBlockEnd = true;
  });
  return { sources, sentenceTexts };
}
