// Fetches the code that on-demand screens share, which must run before any of them.
// Expo would load it ahead of Home, so the web build leaves only its address in the page.
let loading = null;

function addScript(src) {
  return new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });
}

export async function loadSharedChunk() {
  const address = document.querySelector('meta[name="shared-chunk"]')?.content;
  if (!address) return;
  loading ??= addScript(address).catch(() => {
    loading = null;
    throw new Error(`Couldn't fetch ${address}`);
  });
  await loading;
}
