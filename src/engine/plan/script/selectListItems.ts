import {
  getBodyUnits,
  getLeads,
  getRatio,
  sumWords,
} from '../../analyze/outline/segments';
import { toSentenceCase } from '../../analyze/titleCase';
import type { Outline, Segment, Unit } from '../../analyze/types';
import { isWithinLimit, type TextSize } from '../../text/textLimit';
import { createExcerpt, getPointExcerpts, subtractSize, sumSizes } from '../excerpts';
import { findSupport } from '../findSupport';
import { createPassage } from '../passages';
import { isAvailable, selectBest, toExcerpt, type Selection } from '../selection';
import { hasParallelLeads, hasTinySections, needsSupport } from '../selectSegments';
import { getShortForms } from '../shorten';
import type { Excerpt, Point } from '../types';
import { getSpeakingCost } from './getSpeakingCost';

const MIN_ITEM_COUNT = 3;
const MAX_ITEM_COUNT = 10;
/** The most words under a label. The brief limit applies where it lets more items fit. */
export const SUPPORT_WORD_COUNTS = { full: 24, brief: 16 };
const MAX_LEAD_WORD_COUNT = 12;
const MAX_TOPIC_WORD_COUNT = 100;
const MAX_SUPPORT_POSITION = 12;
const SCORES = { completeLead: 0.3, firstItem: 0.2, position: -0.01 };

/** True for a lead that names its point without making it: "Latency", "Where to start". */
function isLabel(lead: Unit, { segments }: Outline): boolean {
  const classes = lead.tokens[0]?.classes;
  const namesTopic =
    !lead.isImperative &&
    (classes?.interrogative ?? (lead.isFragment && classes?.determiner));
  return namesTopic === true || needsSupport(lead, segments);
}

function createLead(selection: Selection, unit: Unit): Excerpt {
  const { isEnglish } = selection.analysis;
  const whole = toExcerpt(selection, unit, unit.standaloneText);
  if (whole.isRequired || !isEnglish) return whole;
  if (unit.kind !== 'sentence')
    return {
      ...createExcerpt(unit, toSentenceCase(whole.text, selection.analysis)),
      isClipped: false,
    };
  const forms = [whole, ...getShortForms(unit, isEnglish)];
  return (
    forms.find(({ size }) => size.wordCount <= MAX_LEAD_WORD_COUNT) ??
    forms[forms.length - 1]
  );
}

export function findSpokenSupport(
  selection: Selection,
  point: Point,
  limit: TextSize,
  minWordCount: number
): ReturnType<typeof findSupport> {
  const pool = point.pool.slice(0, MAX_SUPPORT_POSITION);
  const { excerpts, score } = findSupport(
    selection,
    { ...point, pool },
    { limit, totalLimit: limit, minWordCount, isSpoken: true, isRequired: true }
  );
  const cost = excerpts.reduce(
    (sum, excerpt) => sum + getSpeakingCost(createPassage(excerpt)),
    0
  );
  return { excerpts, score: excerpts.length > 0 ? score - cost : -Infinity };
}

/** `segment` as a point. A lead that is only a label comes with its support, or not at all. */
function createItem(
  selection: Selection,
  outline: Outline,
  { lead, units }: Segment,
  supportLimit: TextSize
): { point: Point; score: number }[] {
  if (!lead || lead.isRepeated || !isAvailable(selection, lead)) return [];
  const excerpt = createLead(selection, lead);
  const point: Point = { lead: excerpt, support: [], pool: units, isListed: true };
  const score = selection.values[lead.index] - getSpeakingCost(createPassage(excerpt));
  if (outline.isProcedure && lead.kind === 'sentence') return [{ point, score }];
  if (!isLabel(lead, outline)) return [{ point, score: score + SCORES.completeLead }];
  const support = findSpokenSupport(selection, point, supportLimit, 0);
  if (support.excerpts.length === 0) return outline.isProcedure ? [{ point, score }] : [];
  return [
    { point: { ...point, support: support.excerpts }, score: score + support.score },
  ];
}

/** The best of the items whose supports are within `supportWordCount` that together fit `limit`. */
function fitItems(
  selection: Selection,
  outline: Outline,
  limit: TextSize,
  supportWordCount: number
): Point[] {
  const items = outline.segments
    .flatMap((segment) =>
      createItem(selection, outline, segment, { ...limit, wordCount: supportWordCount })
    )
    .map(({ point, score }, position) => ({
      point,
      score: score + (position === 0 ? SCORES.firstItem : 0) + SCORES.position * position,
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

/** True for long sections under labels, for which a label and one sentence cannot stand. */
function hasLongTopics({ analysis }: Selection, outline: Outline): boolean {
  const { segments, isProcedure } = outline;
  return (
    !isProcedure &&
    analysis.titleUnit?.promisedCount !== segments.length &&
    getRatio(getLeads(segments), (lead) => isLabel(lead, outline)) > 0.5 &&
    sumWords(getBodyUnits(segments)) > MAX_TOPIC_WORD_COUNT * segments.length
  );
}

/** The author's tips or steps that fit `limit`, in source order. Empty for prose. */
export function selectListItems(
  selection: Selection,
  outline: Outline,
  limit: TextSize
): Point[] {
  if (!hasParallelLeads(outline) && !hasTinySections(outline)) return [];
  // A refrain that opens every section is not a list of points.
  if (getRatio(outline.segments, ({ lead }) => lead?.isRepeated === true) >= 0.5)
    return [];
  if (hasLongTopics(selection, outline)) return [];
  const items = fitItems(selection, outline, limit, SUPPORT_WORD_COUNTS.full);
  if (items.length === outline.segments.length) return items;
  const briefItems = fitItems(selection, outline, limit, SUPPORT_WORD_COUNTS.brief);
  const coversMore =
    briefItems.length === outline.segments.length ||
    (items.length < MIN_ITEM_COUNT && briefItems.length > items.length);
  return coversMore ? briefItems : items;
}
