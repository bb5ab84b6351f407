/**
 * Returns a function that names the range of a value: "words:9" is from 9 to the next
 * threshold. `thresholds` are ascending positive integers.
 */
export function createScale(
  name: string,
  thresholds: number[]
): (value: number) => string {
  const signalsByValue = [`${name}:0`];
  for (const threshold of thresholds) {
    const previousSignal = signalsByValue[signalsByValue.length - 1];
    while (signalsByValue.length < threshold) signalsByValue.push(previousSignal);
    signalsByValue.push(`${name}:${threshold}`);
  }
  const maxValue = signalsByValue.length - 1;
  return (value) => {
    if (value >= maxValue) return signalsByValue[maxValue];
    return signalsByValue[value > 0 ? Math.floor(value) : 0];
  };
}
