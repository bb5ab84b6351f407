import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { listSignals } from '../src/engine/analyze/rating/rateUnits';
import {
  RATING_NAMES,
  type Ratings,
  type WeightTable,
} from '../src/engine/analyze/rating/types';
import { readUnits } from '../src/engine/analyze/readUnits';
import { limitSourceText } from '../src/engine/limit/sourceLimit';
import { hashText, readLabelledSources, type LabelledSource } from './labels';
import { fitWeights, measureAuc, type Column } from './regression';

type TableName = 'written' | 'speech';

interface Example {
  tableName: TableName;
  signals: string[];
  targets: Ratings;
  isHeldOut: boolean;
}

const TABLE_NAMES: TableName[] = ['written', 'speech'];
const TABLE_DIRECTORY = path.join(__dirname, '../src/engine/analyze/rating');
const HOLDOUT_INTERVAL = 5;
/** A word that few sources use says more about their subject than about its sentence. */
const MIN_SOURCE_COUNT = 25;
const PENALTIES = { word: 12, other: 3 };
/** A row with no weight of this size, in hundredths, costs time and changes little. */
const MIN_WEIGHT = 16;
const IMPORTANCE_BY_VALUE = [0, 0.03, 0.25, 0.7];

function getTargets(code: string, isSpeech: boolean): Ratings {
  const hasFlag = (flag: string): number => Number(code.includes(flag));
  const isKey = code[0] === '3';
  return {
    flaw: Number(code[0] === '0' || (isSpeech && code.includes('x'))),
    importance:
      IMPORTANCE_BY_VALUE[Number(code[0])] + 0.2 * hasFlag('E') + 0.1 * hasFlag('S'),
    context: 1 - hasFlag('a'),
    distantContext: hasFlag('f'),
    sequel: hasFlag('>'),
    hook: hasFlag('H') || (isKey && code.includes('a') ? 0.15 : 0),
    opening: hasFlag('O'),
    closing: hasFlag('C'),
    lead: hasFlag('L'),
  };
}

function createExamples(
  { sourceText, codes }: LabelledSource,
  sourceIndex: number
): Example[] {
  const list = readUnits(limitSourceText('', sourceText).text);
  return listSignals(list).flatMap((signals, index) => {
    const code = codes.get(hashText(list.units[index].text));
    if (!code || list.units[index].isRepeated) return [];
    return {
      tableName: list.isSpeech ? 'speech' : 'written',
      signals,
      targets: getTargets(code, list.isSpeech),
      isHeldOut: sourceIndex % HOLDOUT_INTERVAL === 0,
    };
  });
}

const isWord = (signal: string): boolean => !/\w:./.test(signal);

function findCommonSignals(exampleLists: Example[][]): string[] {
  const sourceCounts = new Map<string, number>();
  for (const examples of exampleLists)
    for (const signal of new Set(examples.flatMap(({ signals }) => signals)))
      sourceCounts.set(signal, (sourceCounts.get(signal) ?? 0) + 1);
  return [...sourceCounts]
    .filter(([signal, count]) => !isWord(signal) || count >= MIN_SOURCE_COUNT)
    .sort((left, right) => right[1] - left[1])
    .map(([signal]) => signal);
}

/** A table's weight is the sum of one that both tables share and one of its own. */
function fitTables(
  examples: Example[],
  signals: string[]
): Record<TableName, WeightTable> {
  const columns = new Map<string, Column>();
  for (const signal of signals) {
    const penalty = isWord(signal) ? PENALTIES.word : PENALTIES.other;
    for (const owner of ['shared', ...TABLE_NAMES])
      columns.set(`${owner} ${signal}`, { rows: [], counts: [], penalty });
  }
  examples.forEach((example, row) => {
    for (const signal of new Set(example.signals)) {
      const count = example.signals.filter((other) => other === signal).length;
      for (const owner of ['shared', example.tableName]) {
        columns.get(`${owner} ${signal}`)?.rows.push(row);
        columns.get(`${owner} ${signal}`)?.counts.push(count);
      }
    }
  });
  const weightLists = RATING_NAMES.map((name) =>
    fitWeights(
      [...columns.values()],
      examples.map(({ targets }) => targets[name])
    )
  );
  const createTable = (columnOffset: number): WeightTable =>
    Object.fromEntries(
      signals
        .map((signal, index): [string, number[]] => [
          signal,
          weightLists.map((weights) =>
            Math.round(100 * (weights[3 * index] + weights[3 * index + columnOffset]))
          ),
        ])
        .filter(([, row]) => row.some((weight) => Math.abs(weight) >= MIN_WEIGHT))
        .sort(
          ([left], [right]) =>
            Number(isWord(left)) - Number(isWord(right)) ||
            left.localeCompare(right, 'en', { numeric: true })
        )
    );
  return { written: createTable(1), speech: createTable(2) };
}

function measureTable(table: WeightTable, examples: Example[]): Record<string, string> {
  const weights = new Map(Object.entries(table));
  return Object.fromEntries(
    RATING_NAMES.map((name, column) => [
      name,
      measureAuc(
        examples.map(({ signals, targets }) => ({
          score: signals.reduce(
            (sum, signal) => sum + (weights.get(signal)?.[column] ?? 0),
            0
          ),
          isPositive: targets[name] > 0.5,
        }))
      ).toFixed(3),
    ])
  );
}

function writeTable(tableName: TableName, table: WeightTable): void {
  const lines = Object.entries(table).map(
    ([signal, row]) => `  ${JSON.stringify(signal)}: [${row.join(', ')}]`
  );
  writeFileSync(
    path.join(TABLE_DIRECTORY, `${tableName}Weights.json`),
    `{\n${lines.join(',\n')}\n}\n`
  );
}

async function fitRatings(): Promise<void> {
  const exampleLists = (await readLabelledSources()).map(createExamples);
  const examples = exampleLists.flat();
  const signals = findCommonSignals(exampleLists);
  const trialTables = fitTables(
    examples.filter(({ isHeldOut }) => !isHeldOut),
    signals
  );
  console.log(
    `${examples.length} units of ${exampleLists.length} sources. AUC on held-out sources:`
  );
  console.table(
    Object.fromEntries(
      TABLE_NAMES.map((name) => [
        name,
        measureTable(
          trialTables[name],
          examples.filter(({ isHeldOut, tableName }) => isHeldOut && tableName === name)
        ),
      ])
    )
  );
  const tables = fitTables(examples, signals);
  for (const name of TABLE_NAMES) writeTable(name, tables[name]);
}

void fitRatings();
