// Binary search: the first position in a sorted list whose item does not come before `item`.
export function positionIn(sorted, item, compare) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sorted[middle], item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
