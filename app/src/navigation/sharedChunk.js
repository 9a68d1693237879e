// A phone's bundle is one file, so there is no shared chunk to fetch.
export async function loadSharedChunk() {}
