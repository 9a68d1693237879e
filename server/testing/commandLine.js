// Runs the real `wellbeing` command in a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const PROGRAM = fileURLToPath(new URL('../cli/wellbeing.js', import.meta.url));

export function folderFor(test) {
  const folder = mkdtempSync(join(tmpdir(), 'wellbeing-'));
  // On exit, since the test's own processes are stopped only after its earlier hooks.
  test.after(() => process.once('exit', () => rmSync(folder, { recursive: true, force: true })));
  return folder;
}

function start(args, env, launcher = []) {
  const [command, ...rest] = [...launcher, process.execPath, PROGRAM, ...args];
  // The developer's own database and mail server must never be reached.
  const child = spawn(command, rest, {
    env: { ...process.env, DATABASE_URL: '', SMTP_URL: '', ...env },
  });
  const running = { child, output: '', exited: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (running.output += text));
  return running;
}

export async function wellbeing(args, env) {
  const running = start(args, env);
  return { code: await running.exited, output: running.output };
}

// Resolves when the command prints its address. `stop()` gives its exit code.
// A `launcher` is a command that prepares something and then becomes the server.
export async function serving(args, env, { launcher, onSpawn } = {}) {
  const running = start([...args, ...(args.includes('--port') ? [] : ['--port', '0'])], env, launcher);
  onSpawn?.(running);
  const url = await new Promise((resolve, reject) => {
    running.child.stdout.on('data', () => {
      const [address] = /http:\/\/\S+(?=\n)/.exec(running.output) ?? [];
      if (address) resolve(address);
    });
    running.exited.then(() => reject(new Error(`wellbeing ${args[0]} ended:\n${running.output}`)));
  });
  const stop = (signal = 'SIGTERM') => (running.child.kill(signal), running.exited);
  return { url, pid: running.child.pid, output: () => running.output, stop };
}

export function codeInOutbox(dataDir) {
  const outbox = join(dataDir, 'outbox');
  return /^Your code: (\d{6})$/m.exec(
    readFileSync(join(outbox, readdirSync(outbox).sort().at(-1)), 'utf8'),
  )[1];
}
