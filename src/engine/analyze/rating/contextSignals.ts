import type { Block } from '../../parse/types';
import { getEmphasis } from '../getEmphasis';
import {
  CONCLUSION_HEADING_PATTERN,
  STRUCTURAL_HEADING_PATTERN,
} from '../lexicon/patterns';
import { getRatio } from '../outline/segments';
import { getLinkRatio } from '../quality';
import { countSharedStems, hasSharedStem } from '../sharedStems';
import type { Unit, UnitList } from '../types';
import { createScale } from './scale';

const getStartSignal = createScale('fromStart', [1, 2, 3, 5, 9, 20]);
const getEndSignal = createScale('fromEnd', [1, 2, 3, 5, 8, 14]);
const getProgressSignal = createScale('progressPercent', [10, 25, 50, 75, 90]);
const getSizeSignal = createScale('sourceUnits', [25, 45, 80, 140]);
const getTitleSignal = createScale('titleKeywords', [1, 2, 3]);
const getHeadingSignal = createScale('headingKeywords', [1, 2]);
const getSectionSignal = createScale('fromHeading', [2, 3, 5, 9]);
const getBackwardSignal = createScale('backwardLinks', [1, 2, 4]);
const getForwardSignal = createScale('forwardLinks', [1, 2, 4]);
const getNoveltySignal = createScale('newKeywordPercent', [20, 40, 60]);
const getHousekeepingSignal = createScale('nearbyHousekeeping', [1, 2, 3, 5]);
const getNarrativeSignal = createScale('nearbyAccounts', [1, 3, 5]);
const getBlockSignal = createScale('blockSentences', [2, 4, 8, 16]);
const getSpeakerSignal = createScale('speakerPercent', [20, 40, 60, 99]);
const MAX_LINK_DISTANCE = 6;
const NEARBY_DISTANCE = 4;
const MIN_CONTENT_QUALITY = 0.5;
const MIN_SECTION_COUNT = 3;
const MAX_SHORT_WORD_COUNT = 6;

function isContent({ kind, quality }: Unit): boolean {
  return kind === 'sentence' && quality >= MIN_CONTENT_QUALITY;
}

function addLayoutSignals(unit: Unit, blocks: Block[], signals: string[]): void {
  const { isBlockStart, isBlockEnd, blockIndex } = unit;
  const block = blocks[blockIndex];
  signals.push(`block:${block.kind}`, getBlockSignal(block.sentences.length));
  if (block.linkTexts)
    signals.push(getLinkRatio(unit, block) > 0 ? 'has:link' : 'block:links');
  const emphasis = getEmphasis(unit, block);
  if (emphasis) signals.push(`emphasis:${emphasis}`);
  if (isBlockEnd) signals.push('at:blockEnd');
  if (isBlockEnd && block.precedesRemovedContent) signals.push('before:removedContent');
  if (!isBlockStart) return;
  signals.push(unit.isListItem ? 'at:itemStart' : 'at:blockStart');
  if (block.isOrdered) signals.push('at:number');
  if (block.boldPrefix) signals.push('at:bold');
  if (unit.isListItem && block.depth > 0) signals.push('at:nestedItem');
  if (unit.kind === 'heading' && STRUCTURAL_HEADING_PATTERN.test(unit.text))
    signals.push('at:structuralHeading');
  if (blocks[blockIndex - 1]?.precedesRemovedContent)
    signals.push('after:removedContent');
}

function addPreviousSignals(unit: Unit, previous: Unit, signals: string[]): void {
  if (previous.kind !== 'sentence') return void signals.push('after:heading');
  if (previous.needsPrevious) signals.push('after:dependent');
  if (previous.needsNext) signals.push('after:leadIn');
  if (previous.isQuestion) signals.push('after:question');
  if (previous.isNarrative) signals.push('after:account');
  if (previous.isListItem) signals.push('after:item');
  if (previous.isBlockStart && !unit.isBlockStart) signals.push('after:blockStart');
  if (!isContent(previous)) signals.push('after:housekeeping');
  if (previous.speaker !== unit.speaker) signals.push('after:otherSpeaker');
  if (previous.cues.has('writing')) signals.push('after:writing');
  if (previous.cues.has('visual')) signals.push('after:visual');
  if (hasSharedStem(unit, previous)) signals.push('after:sameKeyword');
}

function addNextSignals(unit: Unit, next: Unit, signals: string[]): void {
  if (next.kind === 'heading') return void signals.push('before:heading');
  if (next.needsPrevious) signals.push('before:dependent');
  if (next.isReversal) signals.push('before:reversal');
  if (next.isEnumerated) signals.push('before:enumerator');
  if (next.isFragment) signals.push('before:fragment');
  if (next.isQuestion) signals.push('before:question');
  if (next.isListItem && !unit.isListItem) signals.push('before:list');
  if (next.size.wordCount <= MAX_SHORT_WORD_COUNT) signals.push('before:short');
  if (next.cues.has('writing')) signals.push('before:writing');
  if (!isContent(next)) signals.push('before:housekeeping');
  if (next.speaker !== unit.speaker) signals.push('before:otherSpeaker');
}

/** Adds how the keywords of each unit recur shortly before and after it. */
function addCohesionSignals(units: Unit[], signalLists: string[][]): void {
  const lastIndexByStem = new Map<string, number>();
  const forwardCounts = units.map(() => 0);
  for (const { index, stems } of units) {
    let backwardCount = 0;
    let newCount = 0;
    for (const stem of stems) {
      const lastIndex = lastIndexByStem.get(stem);
      if (lastIndex === undefined) newCount += 1;
      else if (lastIndex < index && index - lastIndex <= MAX_LINK_DISTANCE) {
        backwardCount += 1;
        forwardCounts[lastIndex] += 1;
      }
      lastIndexByStem.set(stem, index);
    }
    signalLists[index].push(
      getBackwardSignal(backwardCount),
      getNoveltySignal((100 * newCount) / (stems.length + 1))
    );
  }
  forwardCounts.forEach((count, index) =>
    signalLists[index].push(getForwardSignal(count))
  );
}

/** By unit index: the number of units within `NEARBY_DISTANCE` that satisfy `predicate`. */
function countNearby(units: Unit[], predicate: (unit: Unit) => boolean): number[] {
  const totals = [0];
  for (const unit of units) totals.push(totals[unit.index] + Number(predicate(unit)));
  return units.map(
    ({ index }) =>
      totals[Math.min(units.length, index + NEARBY_DISTANCE + 1)] -
      totals[Math.max(0, index - NEARBY_DISTANCE)]
  );
}

/** By unit index: what the unit's position and its neighbours show. */
export function listContextSignals({
  units,
  blocks,
  titleUnit,
  hasInferredBreaks,
}: UnitList): string[][] {
  const sourceSignals = ['bias:all', getSizeSignal(units.length)];
  if (!titleUnit) sourceSignals.push('source:untitled');
  if (hasInferredBreaks) sourceSignals.push('source:inferredBreaks');
  const speakerCounts = new Map<string | undefined, number>();
  for (const { speaker } of units)
    speakerCounts.set(speaker, (speakerCounts.get(speaker) ?? 0) + 1);
  const housekeepingCounts = countNearby(
    units,
    (unit) => unit.kind === 'sentence' && !isContent(unit)
  );
  const accountCounts = countNearby(units, ({ isNarrative }) => isNarrative);
  const contentCount = units.filter((unit) => isContent(unit) && !unit.isRepeated).length;
  const titleStems = titleUnit?.stems ?? [];
  const isStory = getRatio(units, ({ isNarrative }) => isNarrative) > 0.3;
  let position = 0;
  let isUnderConclusion = false;
  const headings = units.filter(({ kind }) => kind === 'heading');
  const lastSectionStart =
    headings.length >= MIN_SECTION_COUNT ? headings[headings.length - 1].index : Infinity;

  const signalLists = units.map((unit, index) => {
    if (unit.kind === 'heading')
      isUnderConclusion = CONCLUSION_HEADING_PATTERN.test(unit.text);
    if (unit.isRepeated) return [];
    const signals = sourceSignals.slice();
    signals.push(
      getStartSignal(position),
      getEndSignal(contentCount - position - 1),
      getProgressSignal((100 * index) / units.length),
      getTitleSignal(countSharedStems(unit, titleStems)),
      getHousekeepingSignal(housekeepingCounts[index]),
      getNarrativeSignal(accountCounts[index]),
      getSpeakerSignal((100 * (speakerCounts.get(unit.speaker) ?? 0)) / units.length)
    );
    if (isContent(unit)) position += 1;
    if (isUnderConclusion) signals.push('at:conclusion');
    else if (index > lastSectionStart) signals.push('at:lastTopic');
    if (unit.headingIndex >= 0 && unit.kind !== 'heading')
      signals.push(
        getSectionSignal(index - unit.headingIndex),
        getHeadingSignal(countSharedStems(unit, units[unit.headingIndex].stems))
      );
    if (isStory && unit.isNarrative) signals.push('at:storyEvent');
    if (titleUnit?.promisedCount && unit.kind !== 'sentence')
      signals.push('at:promisedHeading');
    addLayoutSignals(unit, blocks, signals);
    if (index > 0) addPreviousSignals(unit, units[index - 1], signals);
    if (index + 1 < units.length) addNextSignals(unit, units[index + 1], signals);
    return signals;
  });
  addCohesionSignals(units, signalLists);
  return signalLists;
}
