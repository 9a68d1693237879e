// Cuts a list into pieces, to keep statements and messages within their limits.
export const chunked = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
