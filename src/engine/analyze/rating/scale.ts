/** Returns a function that names the range of a value: "words:9" is from 9 to the next threshold. */
export function createScale(
  name: string,
  thresholds: number[]
): (value: number) => string {
  const signals = [0, ...thresholds].map((threshold) => `${name}:${threshold}`);
  return (value) => {
    let index = 0;
    while (value >= thresholds[index]) index += 1;
    return signals[index];
  };
}
