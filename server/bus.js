// Tells every part of every server process what has just been committed.
// Messages carry ids and challenge progress, and never anyone's words.
import { EventEmitter } from 'node:events';

// Listeners to `bus.gap` must drop what they remember: messages from other processes were missed.
export async function openBus(database) {
  const emitter = new EventEmitter();
  const deliver = (message) => emitter.emit(message.type, message);
  const channel = await database.openChannel?.({
    onMessage: deliver,
    onGap: () => deliver({ type: 'bus.gap' }),
  });

  return {
    subscribe: (type, listener) => void emitter.on(type, listener),
    // Resolves once the other processes have been sent the messages.
    async publish(...messages) {
      messages.forEach(deliver);
      if (messages.length > 0) await channel?.send(messages);
    },
    // Resolves once everything that any process published before the call has been delivered here.
    caughtUp: () => channel?.send([]),
    close: () => channel?.close(),
  };
}
