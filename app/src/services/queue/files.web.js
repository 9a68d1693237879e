// Queued routes and photos, as blobs in IndexedDB.
import { del, get, set } from 'idb-keyval';

const keyOf = (name) => `queue/${name}`;

export async function saveFile(name, { uri, json }) {
  await set(keyOf(name), uri ? await (await fetch(uri)).blob() : new Blob([JSON.stringify(json)]));
}

export const readFileBytes = async (name) => (await get(keyOf(name))).arrayBuffer();

export const fileUri = async (name) => URL.createObjectURL(await get(keyOf(name)));

export const deleteFile = (name) => del(keyOf(name));
