// Stands in for AsyncStorage, with Android's size limits. Tests look into it and break it through `disk`.
const TOTAL_LIMIT = 6 * 1024 * 1024;
const ROW_LIMIT = 2 * 1024 * 1024;

export const disk = { values: new Map(), readsFail: false, writesFail: false };

export const resetFake = () =>
  Object.assign(disk, { values: new Map(), readsFail: false, writesFail: false });

function readable() {
  if (disk.readsFail) throw new Error('Database Error');
  return disk.values;
}

function writable() {
  if (disk.writesFail) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  return disk.values;
}

function read(key) {
  const value = readable().get(key) ?? null;
  if (value?.length > ROW_LIMIT) throw new Error('Row too big to fit into CursorWindow');
  return value;
}

function write(key, value) {
  if (typeof value !== 'string')
    throw new Error(`[AsyncStorage] The value for key "${key}" is not a string.`);
  let total = value.length;
  writable().forEach((other, otherKey) => (total += otherKey === key ? 0 : other.length));
  if (total > TOTAL_LIMIT) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  disk.values.set(key, value);
}

export default {
  getItem: async (key) => read(key),
  setItem: async (key, value) => write(key, value),
  removeItem: async (key) => void writable().delete(key),
  getAllKeys: async () => [...readable().keys()].sort(),
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  multiRemove: async (keys) => keys.forEach((key) => writable().delete(key)),
};
