import {
  PADDING,
  readAttributes,
  type Attributes,
} from '../../src/engine/parse/speech/punctuation/attributes';
import {
  getEntry,
  type Lexicon,
} from '../../src/engine/parse/speech/punctuation/lexicon';
import type { ModelText } from '../../src/engine/parse/speech/punctuation/model';
import { WEIGHT_SCALE } from '../../src/engine/parse/speech/punctuation/weightTable';
import { fitSoftmax } from './fitSoftmax';
import { endsSentence, type Passage } from './readPassages';
import { MARK_TEMPLATES, QUESTION_TEMPLATES, type Template } from './templates';

/** The gap before word `index` of a passage, and what is there. */
interface Gap {
  attributes: Attributes;
  index: number;
  outcome: number;
}

const SYMBOL_LIMIT = 10_000;
const MARK_ROW_COUNT = 6000;
const QUESTION_ROW_COUNT = 500;
const MARK_OUTCOMES = { '': 0, '.': 1, '?': 1, ',': 2 };
/** A pair of classes is a candidate for a mark at these rates. A comma counts as half a mark. */
const MIN_CANDIDATE_RATE = 0.025;
const MIN_CANDIDATE_MARK_COUNT = 5;
/** A tag makes a statement end with a question mark. */
const TAG_PATTERN = /^(?:right|okay|ok|yeah|know)$/;

/** The ids of the template's attributes as one number, in base `SYMBOL_LIMIT`. */
function getFeature(template: Template, { attributes, index }: Gap): number {
  return template.reduce(
    (feature, [name, offset]) =>
      feature * SYMBOL_LIMIT + attributes[name][PADDING + index + offset],
    0
  );
}

/** One line for each value of the first attribute, with the values of the second and their weights. */
function formatTable(
  rows: [feature: number, weights: number[]][],
  symbols: string[]
): string {
  const lines = new Map<string, string>();
  for (const [feature, weights] of rows.sort(([left], [right]) => left - right)) {
    const first = symbols[Math.floor(feature / SYMBOL_LIMIT)];
    const second = symbols[feature % SYMBOL_LIMIT];
    const fields = [
      second,
      ...weights.map((weight) => Math.round(weight * WEIGHT_SCALE)),
    ];
    lines.set(first, `${lines.get(first) ?? `${first}:`} ${fields.join(' ')}`);
  }
  return [...lines.values()].join('\n');
}

/** Keeps every feature of the first template, which also serves as the intercept. */
function fitTables<Name extends string>(
  templateByName: Record<Name, Template>,
  gaps: Gap[],
  symbols: string[],
  options: { weightCount: number; rowCount: number }
): Record<Name, string> {
  const templates = Object.values<Template>(templateByName);
  const featureIds = new Int32Array(gaps.length * templates.length);
  let featureCount = 0;
  const idMaps = templates.map((template, templateIndex) => {
    const ids = new Map<number, number>();
    gaps.forEach((gap, gapIndex) => {
      const feature = getFeature(template, gap);
      if (!ids.has(feature)) ids.set(feature, featureCount + ids.size);
      featureIds[gapIndex * templates.length + templateIndex] = ids.get(
        feature
      ) as number;
    });
    featureCount += ids.size;
    return ids;
  });
  const rows = fitSoftmax(
    {
      featureIds,
      featuresPerExample: templates.length,
      outcomes: gaps.map(({ outcome }) => outcome),
    },
    { ...options, featureCount, requiredIds: new Set(idMaps[0].values()) }
  );
  return Object.fromEntries(
    Object.keys(templateByName).map((name, index) => [
      name,
      formatTable(
        [...idMaps[index]]
          .filter(([, id]) => rows.has(id))
          .map(([feature, id]) => [feature, rows.get(id) as number[]]),
        symbols
      ),
    ])
  ) as Record<Name, string>;
}

function selectCandidates(gaps: Gap[]): Gap[] {
  const counts = new Map<number, { gapCount: number; markCount: number }>();
  const countsByGap = gaps.map((gap) => {
    const feature = getFeature(MARK_TEMPLATES.classesAcross, gap);
    const count = counts.get(feature) ?? { gapCount: 0, markCount: 0 };
    counts.set(feature, count);
    count.gapCount += 1;
    if (gap.outcome > 0) count.markCount += gap.outcome === MARK_OUTCOMES[','] ? 0.5 : 1;
    return count;
  });
  return gaps.filter((_, index) => {
    const { gapCount, markCount } = countsByGap[index];
    return markCount >= Math.max(MIN_CANDIDATE_MARK_COUNT, gapCount * MIN_CANDIDATE_RATE);
  });
}

export function fitWeightTables(
  passages: Passage[],
  lexicon: Lexicon
): Pick<ModelText, 'markWeights' | 'questionWeights'> {
  const gaps: Gap[] = [];
  const sentenceStarts: Gap[] = [];
  for (const passage of passages) {
    const attributes = readAttributes(passage.map(({ word }) => getEntry(lexicon, word)));
    let start = 0;
    passage.forEach((markedWord, index) => {
      const { word, mark } = markedWord;
      if (index + 1 < passage.length)
        gaps.push({ attributes, index: index + 1, outcome: MARK_OUTCOMES[mark] });
      if (!endsSentence(markedWord)) return;
      const isQuestion = mark === '?' && !TAG_PATTERN.test(word);
      sentenceStarts.push({ attributes, index: start, outcome: Number(isQuestion) });
      start = index + 1;
    });
  }
  return {
    markWeights: fitTables(MARK_TEMPLATES, selectCandidates(gaps), lexicon.symbols, {
      weightCount: 2,
      rowCount: MARK_ROW_COUNT,
    }),
    questionWeights: fitTables(QUESTION_TEMPLATES, sentenceStarts, lexicon.symbols, {
      weightCount: 1,
      rowCount: QUESTION_ROW_COUNT,
    }),
  };
}
