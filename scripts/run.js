// Runs other programs from the project's scripts, alike on Linux, macOS and Windows.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP = path.join(ROOT, 'app');

// Progress goes to standard error, which keeps the output of `npm pack` fit for scripts.
export const AS_PROGRESS = ['inherit', 2, 2];

// A failure that its message explains, so it needs no stack trace.
export class StepFailed extends Error {}

export async function run(command, args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio });
  const [status, signal] = await once(child, 'exit');
  if (status !== 0) {
    const name = [path.basename(command), args[0].replace(ROOT, '')].join(' ');
    throw new StepFailed(`"${name}" ended with ${signal ?? `status ${status}`}.`);
  }
}

export const node = (args, options) => run(process.execPath, args, options);

// Tools are started by their script's path, because Windows can start their .cmd shims only through a shell.
export function tool(script, args, options) {
  return node([createRequire(path.join(APP, 'package.json')).resolve(script), ...args], options);
}

export function npm(args) {
  const cli = process.env.npm_execpath;
  const options = { stdio: AS_PROGRESS };
  return cli ? node([cli, ...args], options) : run('npm', args, options);
}

export async function main(script) {
  try {
    await script();
  } catch (error) {
    console.error(error instanceof StepFailed ? `\n${error.message}` : error);
    process.exitCode = 1;
  }
}
