/** Returns the first row whose inclusive upper bound `max` covers `value`. The rows must ascend. */
export function findTableRow<Row extends { max: number }>(table: readonly Row[], value: number): Row {
  const row = table.find(({ max }) => value <= max);
  if (!row) {
    throw new RangeError('value is NaN or exceeds the max of the last table row');
  }
  return row;
}
