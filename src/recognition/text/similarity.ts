/** Whether at most maxEditCount insertions, deletions and substitutions turn one string into the other. */
export function isSimilar(first: string, second: string, maxEditCount: number): boolean {
  if (first === second) return true;
  if (maxEditCount === 0 || Math.abs(first.length - second.length) > maxEditCount) return false;

  let prefixLength = 0;
  while (first[prefixLength] === second[prefixLength]) prefixLength += 1;
  const firstRest = first.slice(prefixLength);
  const secondRest = second.slice(prefixLength);
  return (
    isSimilar(firstRest.slice(1), secondRest.slice(1), maxEditCount - 1) ||
    isSimilar(firstRest.slice(1), secondRest, maxEditCount - 1) ||
    isSimilar(firstRest, secondRest.slice(1), maxEditCount - 1)
  );
}
