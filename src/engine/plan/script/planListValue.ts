import { getRatio } from '../../analyze/outline/segments';
import type { Outline, Segment, Unit } from '../../analyze/types';
import { toSentenceCase } from '../../analyze/titleCase';
import { isWithinLimit, type TextSize } from '../../text/textLimit';
import { createExcerpt, getPointExcerpts, subtractSize, sumSizes } from '../excerpts';
import { isAvailable, toExcerpt } from '../selection';
import { hasParallelLeads, needsSupport } from '../selectSegments';
import { getShortForms } from '../shorten';
import type { Excerpt, Point } from '../types';
import {
  findPassages,
  getFirstUnit,
  hasOverlap,
  selectBest,
  type Passage,
} from './passages';
import type { ValueTarget } from './planProseValue';
import { scoreEntry, scoreExit } from './scoreLink';
import { getSpeechPenalty, type ScriptSource } from './scriptSource';

const MIN_ITEM_COUNT = 3;
const MAX_ITEM_COUNT = 10;
/** The most words under a label. The brief limit applies where it lets more items fit. */
const SUPPORT_WORD_COUNTS = { full: 24, brief: 16 };
const MAX_LEAD_WORD_COUNT = 12;
const MAX_SUPPORT_POSITION = 10;
const MIN_SUPPORT_SCORE = 0.45;

/** True for a lead that names its point without making it: "Latency", "Where to start". */
function isLabel(lead: Unit, { segments }: Outline): boolean {
  const classes = lead.tokens[0]?.classes;
  const namesTopic =
    !lead.isImperative &&
    (classes?.interrogative ?? (lead.isFragment && classes?.determiner));
  return namesTopic === true || needsSupport(lead, segments);
}

function createLead({ selection }: ScriptSource, unit: Unit): Excerpt {
  const { isEnglish } = selection.analysis;
  const whole = toExcerpt(selection, unit, unit.standaloneText);
  if (whole.isRequired || !isEnglish) return whole;
  if (unit.kind !== 'sentence')
    return createExcerpt(unit, toSentenceCase(whole.text, selection.analysis));
  const forms = [whole, ...getShortForms(unit, isEnglish)];
  return (
    forms.find(({ size }) => size.wordCount <= MAX_LEAD_WORD_COUNT) ??
    forms[forms.length - 1]
  );
}

/** The passages under the lead of `point`, scored by how well they explain it. */
function findSupports(
  source: ScriptSource,
  { lead, pool }: Point,
  limit: TextSize
): Passage[] {
  if (!lead) return [];
  const { selection, merits, outline } = source;
  const knownStems = new Set([
    ...lead.unit.stems,
    ...(selection.analysis.titleUnit?.stems ?? []),
  ]);
  const poolEnd = (pool[pool.length - 1]?.index ?? 0) + 1;

  const scoreSupport = (support: Passage): number => {
    const unit = getFirstUnit(support);
    const followsLead = support.start === lead.unit.index + 1;
    // "This" under a heading may mean the text before the heading.
    const isAmbiguous = lead.unit.kind === 'heading' && support.needsPrevious;
    const isLeadWhole = !lead.isClipped || lead.unit.kind !== 'sentence';
    const continuationScore = isLabel(lead.unit, outline) ? 0.4 : 0.25;
    const sharedCount = unit.stems.filter((stem) => knownStems.has(stem)).length;
    const restatesLead =
      unit.stems.length - sharedCount < 2 ||
      (lead.unit.stems.length > 2 &&
        getRatio(lead.unit.stems, (stem) => unit.stems.includes(stem)) > 0.6);
    return (
      (followsLead && isLeadWhole && !isAmbiguous
        ? continuationScore
        : scoreEntry(support, knownStems)) +
      scoreExit(support, selection.analysis.units) +
      Math.min(
        ...support.excerpts.map(
          (excerpt) => merits[excerpt.unit.index] - getSpeechPenalty(excerpt)
        )
      ) +
      (sharedCount > 0 ? 0.1 : 0) +
      (unit.hasNumber ? 0.08 : 0) +
      0.2 * unit.sectionCentrality -
      (unit.isNarrative && !unit.hasNumber ? 0.2 : 0) -
      (support.isClipped ? 0.05 : 0) -
      (restatesLead ? 0.4 : 0) -
      0.06 * Math.max(0, 8 - support.size.wordCount) -
      0.02 * Math.max(0, support.size.wordCount - 14)
    );
  };
  return pool
    .slice(0, MAX_SUPPORT_POSITION)
    .flatMap((unit) => findPassages(selection, unit, limit))
    .filter(({ end }) => end <= poolEnd)
    .map((support) => ({ ...support, score: scoreSupport(support) }));
}

/** `segment` as a point. A lead that is only a label comes with its support, or not at all. */
function createItem(
  source: ScriptSource,
  { lead, units }: Segment,
  supportLimit: TextSize
): { point: Point; score: number }[] {
  const { selection, outline, merits } = source;
  if (!lead || lead.isRepeated || !isAvailable(selection, lead)) return [];
  const excerpt = createLead(source, lead);
  const point: Point = { lead: excerpt, support: [], pool: units, isListed: true };
  const score = 0.5 * merits[lead.index] - getSpeechPenalty(excerpt);
  if (outline.isProcedure && lead.kind === 'sentence') return [{ point, score }];
  if (!isLabel(lead, outline)) return [{ point, score: score + 0.4 }];
  const [support] = selectBest(findSupports(source, point, supportLimit), 1);
  if (!support) return outline.isProcedure ? [{ point, score }] : [];
  return [
    {
      point: { ...point, support: support.excerpts },
      score: score + 0.5 * support.score,
    },
  ];
}

/** The best of the items whose supports are within `supportWordCount` that together fit `limit`. */
function fitItems(
  source: ScriptSource,
  limit: TextSize,
  supportWordCount: number
): Point[] {
  const items = source.outline.segments
    .flatMap((segment) =>
      createItem(source, segment, { ...limit, wordCount: supportWordCount })
    )
    .map(({ point, score }, position) => ({
      point,
      score: score + (position === 0 ? 0.2 : 0) - 0.01 * position,
    }));
  let remaining = limit;
  const selected = selectBest(items, MAX_ITEM_COUNT).filter(({ point }) => {
    const excerpts = getPointExcerpts(point);
    if (!isWithinLimit(sumSizes(excerpts), remaining)) return false;
    remaining = subtractSize(remaining, excerpts);
    return true;
  });
  return items.filter((item) => selected.includes(item)).map(({ point }) => point);
}

/** True for sections such as "Unit tests" and "Integration tests", whose headings end alike. */
function hasSiblingHeadings({ segments }: Outline): boolean {
  const lastStems = segments.flatMap(({ lead }) => lead?.stems.slice(-1) ?? []);
  return lastStems.some((stem) => {
    const count = lastStems.filter((other) => other === stem).length;
    return count >= MIN_ITEM_COUNT && count >= segments.length / 2;
  });
}

/** The author's tips or steps that fit `limit`, in source order. Empty for prose. */
export function selectListItems(source: ScriptSource, limit: TextSize): Point[] {
  const { outline } = source;
  if (!hasParallelLeads(outline) && !hasSiblingHeadings(outline)) return [];
  // A refrain that opens every section is not a list of points.
  if (getRatio(outline.segments, ({ lead }) => lead?.isRepeated === true) >= 0.5)
    return [];
  const items = fitItems(source, limit, SUPPORT_WORD_COUNTS.full);
  if (items.length === outline.segments.length) return items;
  const briefItems = fitItems(source, limit, SUPPORT_WORD_COUNTS.brief);
  const coversMore =
    briefItems.length === outline.segments.length ||
    (items.length < MIN_ITEM_COUNT && briefItems.length > items.length);
  return coversMore ? briefItems : items;
}

/** `items` with the best supports that fit the words left. A short script takes weaker and longer ones. */
export function addSupport(
  source: ScriptSource,
  items: Point[],
  beats: Passage[],
  { limit, minWordCount }: ValueTarget
): Point[] {
  const points = items.map((item) => ({ ...item }));
  const getRemaining = (): TextSize =>
    subtractSize(limit, points.flatMap(getPointExcerpts));
  const options = points.flatMap((point) =>
    findSupports(
      source,
      point,
      subtractSize(
        limit,
        points.flatMap(({ lead }) => lead ?? [])
      )
    )
      .filter((support) => !beats.some((beat) => hasOverlap(beat, support)))
      .map((support) => ({ point, support, score: support.score }))
  );
  const ranked = selectBest(options, Infinity);
  let remaining = getRemaining();
  for (const allowsReplacement of [false, true]) {
    for (const { point, support, score } of ranked) {
      const isFilled = limit.wordCount - remaining.wordCount >= minWordCount;
      const addedSize = subtractSize(support.size, point.support);
      const isUseful = allowsReplacement
        ? !isFilled && addedSize.wordCount > 0
        : point.support.length === 0 &&
          score >= (isFilled ? MIN_SUPPORT_SCORE : MIN_SUPPORT_SCORE / 2);
      if (!isUseful || !isWithinLimit(addedSize, remaining)) continue;
      point.support = support.excerpts;
      remaining = getRemaining();
    }
  }
  return points;
}
