/** Rounds a half upwards, as on paper: 24.95 becomes 25.0 although its nearest double is 24.9499…. */
export function roundDecimal(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // Adding 0 turns -0 into 0.
  return Math.round(Number((value * factor).toPrecision(12))) / factor + 0;
}
