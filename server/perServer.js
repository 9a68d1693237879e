// State that one running server keeps in memory, made on first use.
export function perServer(create) {
  const states = new WeakMap();
  return (server) => {
    if (!states.has(server)) states.set(server, create(server));
    return states.get(server);
  };
}
