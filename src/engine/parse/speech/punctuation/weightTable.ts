import { parseLines, type Lexicon } from './lexicon';

/** Packed weights by two symbol ids. A table of single symbols has only the line at index 0. */
export type WeightTable = Int32Array[];

/** The text stores weights as integers, in tenths of a unit of log odds. */
export const WEIGHT_SCALE = 10;
/** Two weights are packed as `first + second * PACKING_FACTOR`, so that one addition sums both. */
export const PACKING_FACTOR = 4096;

/** Parses the text of each table. A symbol in it is followed by `weightCount` weights. */
export function parseWeightTables<Name extends string>(
  textByName: Record<Name, string>,
  weightCount: 1 | 2,
  { symbols, wordOffset }: Lexicon
): Record<Name, WeightTable> {
  const ids = new Map<string, number>();
  symbols.forEach((symbol, id) => ids.set(symbol, id));
  const parseTable = (name: string, text: string): WeightTable => {
    // Only a table with "word" in its name is indexed by word ids, which come last.
    const lineLength = /word/i.test(name) ? symbols.length : wordOffset;
    const table = new Array<Int32Array>(symbols.length).fill(new Int32Array(lineLength));
    for (const [symbol, rows] of parseLines(text)) {
      const fields = rows.split(' ');
      const line = new Int32Array(lineLength);
      for (let index = 0; index < fields.length; index += weightCount + 1) {
        const second = weightCount > 1 ? +fields[index + 2] : 0;
        line[ids.get(fields[index]) as number] =
          +fields[index + 1] + second * PACKING_FACTOR;
      }
      table[ids.get(symbol) as number] = line;
    }
    return table;
  };
  return Object.fromEntries(
    Object.entries<string>(textByName).map(([name, text]) => [
      name,
      parseTable(name, text),
    ])
  ) as Record<Name, WeightTable>;
}
