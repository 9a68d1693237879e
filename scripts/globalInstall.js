// Makes `npm install --global <git URL>` work. To build a git dependency, npm runs a second install in a
// temporary clone. That one inherits --global, so it replaces the package and its dependencies with a link
// to the clone, which is then deleted. A real copy has to take the link's place.
import { lstatSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { npm, ROOT } from './run.js';

export async function repairGlobalGitInstall() {
  // npm sets the first variable only while it prepares a clone.
  const { _PACOTE_NO_PREPARE_: preparingClone, npm_config_global_prefix: prefix } = process.env;
  if (!preparingClone || !prefix) return;

  const link = path.join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', 'wellbeing');
  if (!lstatSync(link, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  if (realpathSync(link) !== realpathSync(ROOT)) return;
  unlinkSync(link);
  // The first install runs the dependencies' scripts afterwards.
  await npm(['install', '--global', '--install-links', '--ignore-scripts', ROOT]);
}
