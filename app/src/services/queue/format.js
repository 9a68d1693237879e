// How a queued item is written to storage. docs/offline.md describes the fields.
const FORMAT = 1;

export const prefixOf = (userId) => `queue/${userId}/`;

export const storageKeyOf = ({ userId, key }) => prefixOf(userId) + key;

export const encodeItem = (item) => JSON.stringify({ format: FORMAT, ...item });

// Stands in for what this release can't read, so that it is listed and kept, never sent or overwritten.
const unreadableItem = (storageKey, message) => ({
  userId: storageKey.split('/')[1],
  key: storageKey.split('/')[2],
  position: 0,
  label: 'A saved change',
  dependsOn: [],
  meta: {},
  state: 'refused',
  error: { code: 'unreadable', message },
});

export function decodeItem(storageKey, text) {
  try {
    const { format, ...item } = JSON.parse(text);
    if (format === FORMAT) return item;
    return unreadableItem(storageKey, 'A newer version of the app saved this. Update the app to send it.');
  } catch {
    return unreadableItem(storageKey, "This was damaged on the device and can't be read.");
  }
}
