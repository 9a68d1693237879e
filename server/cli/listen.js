// Runs the server until a signal asks it to stop, then finishes the requests under way.
import { buildServer } from '../buildServer.js';
import { createMailer } from '../mail/mailer.js';
import { systemClock } from '../time.js';

const SHUTDOWN_MS = 10_000;

export async function listen({ database, settings, host, port }) {
  const mailer = createMailer(settings);
  const app = await buildServer({ database, settings, mailer, clock: systemClock });

  async function stop() {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_MS).unref();
    await app.close();
    await database.close();
    mailer.close();
  }

  try {
    const address = await app.listen({ host, port });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
    return address;
  } catch (error) {
    await stop();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Choose another with --port.`, { cause: error });
  }
}
