const SWEEP_COUNT = 8;

/** For each word, the number of times that each other word is on one side of it. */
type NeighbourCounts = Map<number, number>[];

const getEntropyTerm = (count: number): number =>
  count > 0 ? count * Math.log(count) : 0;

function countNeighbours(
  wordIds: number[],
  wordCount: number,
  offset: number
): NeighbourCounts {
  const counts = Array.from({ length: wordCount }, () => new Map<number, number>());
  wordIds.forEach((id, index) => {
    const neighbour = wordIds[index + offset];
    if (neighbour !== undefined && neighbour !== id)
      counts[id].set(neighbour, (counts[id].get(neighbour) ?? 0) + 1);
  });
  return counts;
}

/**
 * Returns a class for each word of the text `wordIds`, whose ids count from 0 in order of frequency.
 * The exchange algorithm moves each word to the class that most raises the likelihood of a class bigram model.
 */
export function clusterWords(
  wordIds: number[],
  wordCount: number,
  classCount: number
): number[] {
  const previousCounts = countNeighbours(wordIds, wordCount, -1);
  const nextCounts = countNeighbours(wordIds, wordCount, 1);
  const classes = nextCounts.map((_, id) => Math.min(id, classCount - 1));
  const createRow = (): number[] => new Array<number>(classCount).fill(0);
  const sumByClass = (counts: Map<number, number>): number[] => {
    const sums = createRow();
    for (const [id, count] of counts) sums[classes[id]] += count;
    return sums;
  };
  const pairCounts = createRow().map(createRow);
  const classSizes = createRow();
  nextCounts.forEach((counts, id) => {
    for (const [nextId, count] of counts) {
      pairCounts[classes[id]][classes[nextId]] += count;
      classSizes[classes[id]] += count;
    }
  });

  const reassignWord = (id: number): void => {
    const before = sumByClass(previousCounts[id]);
    const after = sumByClass(nextCounts[id]);
    const size = after.reduce((sum, count) => sum + count);
    const addWord = (wordClass: number, sign: number): void => {
      classSizes[wordClass] += sign * size;
      for (let other = 0; other < classCount; other += 1) {
        pairCounts[other][wordClass] += sign * before[other];
        pairCounts[wordClass][other] += sign * after[other];
      }
    };
    const getIncrease = (count: number, addend: number): number =>
      addend === 0 ? 0 : getEntropyTerm(count + addend) - getEntropyTerm(count);
    const getGain = (wordClass: number): number =>
      pairCounts.reduce(
        (gain, row, other) =>
          gain +
          (other === wordClass
            ? getIncrease(row[other], before[other] + after[other])
            : getIncrease(row[wordClass], before[other]) +
              getIncrease(pairCounts[wordClass][other], after[other])),
        -2 * getIncrease(classSizes[wordClass], size)
      );
    addWord(classes[id], -1);
    const gains = classSizes.map((_, wordClass) => getGain(wordClass));
    classes[id] = gains.indexOf(Math.max(...gains));
    addWord(classes[id], 1);
  };
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep += 1)
    for (let id = 0; id < wordCount; id += 1) reassignWord(id);
  return classes;
}
