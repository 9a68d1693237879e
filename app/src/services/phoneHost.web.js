// The phone app around this page, when the page is the admin console in its web view.
export const isInPhoneApp = () => Boolean(window.ReactNativeWebView);

export const tellPhone = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));

// The ticket is handed over in memory, so it is never part of an address that could be logged.
export const askPhoneForTicket = () =>
  new Promise((resolve) => {
    window.receiveConsoleTicket = resolve;
    tellPhone({ type: 'ticket' });
  });
