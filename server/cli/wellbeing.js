#!/usr/bin/env node
// The command line. Each command's code is loaded only when it runs.
import { InvalidArgumentError, program } from 'commander';
import { version } from '../version.js';

const DEFAULT_PORT = 4700;

function port(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('It must be from 0 to 65535.');
  return Number(text);
}

const command = (name, description, dataDir = 'wellbeing-data') =>
  program
    .command(name)
    .description(description)
    .option('--data <dir>', 'the data folder', dataDir)
    .action(async function run() {
      await (await import(`./${name}.js`)).run(this.opts(), ...this.args);
    });

const withPort = (serving) =>
  serving.option('--port <number>', 'the port; 0 takes any free one', port, DEFAULT_PORT);

program.name('wellbeing').description('The server of Trefoil, a workplace wellbeing app.').version(version);

withPort(command('demo', 'Serve a fictional company, on this computer only', 'wellbeing-demo'));

command('init', 'Create an organisation and its first admin')
  .requiredOption('--org <name>', "the organisation's name")
  .requiredOption('--admin <email>', "the first admin's work email")
  .requiredOption('--timezone <zone>', "the organisation's time zone, such as Europe/Berlin")
  .option('--admin-name <name>', "the first admin's name");

withPort(command('serve', 'Serve the API, the socket and the web app')).option(
  '--host <host>',
  'the address to listen on',
  '127.0.0.1',
);

command('backup', 'Write all data to one file; works while serving').argument('<file>');
command('restore', 'Read a backup into an empty database').argument('<file>');

try {
  await program.parseAsync();
} catch (error) {
  program.error(`wellbeing: ${error.message || error.code}`);
}
