// Where the server is: in a browser, wherever the page came from.
export const serverUrl = () => window.location.origin;
