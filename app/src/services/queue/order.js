// Which items wait for which. Every list here is in sending order.

// The items that depend on any of `parents`, directly or through others.
export function dependantsOf(parents, items) {
  const keys = new Set(parents.map((item) => item.key));
  if (keys.size === 0) return [];
  const dependants = [];
  let found;
  do {
    found = items.filter((item) => !keys.has(item.key) && item.dependsOn.some((key) => keys.has(key)));
    found.forEach((item) => keys.add(item.key));
    dependants.push(...found);
  } while (found.length > 0);
  return dependants;
}

export const refusedItems = (items) => items.filter((item) => item.state === 'refused');

// Everything that is neither refused nor waiting for something that is.
export function movingItems(items) {
  const held = new Set(dependantsOf(refusedItems(items), items));
  return items.filter((item) => item.state !== 'refused' && !held.has(item));
}

export function nextToSend(items) {
  const queued = movingItems(items).filter((item) => item.state === 'queued');
  return queued.find((item) => !item.dependsOn.some((key) => queued.some((parent) => parent.key === key)));
}

export const itemsOfRecord = (recordId, items) =>
  recordId ? items.filter((item) => item.recordId === recordId && item.state !== 'applied') : [];

// Whether `later` sends the whole of what `earlier` sends, anew. A PATCH may name other fields.
export const rewrites = (later, earlier) =>
  later.method !== 'PATCH' && later.method === earlier.method && later.path === earlier.path;
