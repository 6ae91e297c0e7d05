/** The upper median, or 0 for no values. */
export function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The first of the values with the highest score. */
export function findBest<Value>(values: Value[], getScore: (value: Value) => number): Value | undefined {
  let best: { value: Value; score: number } | undefined;
  for (const value of values) {
    const score = getScore(value);
    if (!best || score > best.score) best = { value, score };
  }
  return best?.value;
}

/** Groups in the order of each key's first occurrence. */
export function groupValues<Value, Key>(
  values: Value[],
  getKey: (value: Value) => Key,
): Map<Key, [Value, ...Value[]]> {
  const groups = new Map<Key, [Value, ...Value[]]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** The most frequent value other than null; the first one in a tie. */
export function findMostFrequent<Value>(values: (Value | null)[]): Value | null {
  const groups = groupValues(values, (value) => value);
  groups.delete(null);
  return findBest([...groups.values()], (group) => group.length)?.[0] ?? null;
}
