// Takes one browser off the network and back, as airplane mode would.

// Chromium's offline switch leaves open sockets open, which a lost network does not.
export function dropSocketsWhenOffline(context) {
  return context.addInitScript(() => {
    window.WebSocket = class extends WebSocket {
      constructor(...args) {
        super(...args);
        window.addEventListener('offline', () => this.close(), { once: true });
      }
    };
  });
}

async function setOnline(page, online) {
  await page.context().setOffline(!online);
  await page.waitForFunction((expected) => navigator.onLine === expected, online);
}

export async function goOffline(page) {
  await page.waitForFunction(() => window.hasPrefetchedScreens, null, { timeout: 30_000 });
  await setOnline(page, false);
}

export const goOnline = (page) => setOnline(page, true);
