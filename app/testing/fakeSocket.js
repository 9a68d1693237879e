// A socket that a test drives in the server's place: it opens, emits events and closes only when told to.
export function installFakeSocket() {
  const sockets = [];

  global.WebSocket = class {
    isClosed = false;

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    close(code = 1005) {
      if (this.isClosed) return;
      this.isClosed = true;
      // A real socket reports its closing later, never during the call.
      Promise.resolve().then(() => this.onclose?.({ code }));
    }

    open = () => this.onopen?.({});

    emit = (event) => this.onmessage?.({ data: JSON.stringify(event) });
  };

  return sockets;
}
