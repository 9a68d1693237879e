// Lists and fingerprints files, so that work is repeated only when its inputs' content has changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Every file under a folder, sorted. `skip` gets each file's and folder's path from there, with forward slashes.
export function listFiles(folder, skip = () => false, prefix = '') {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skip(prefix + entry.name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? listFiles(file, skip, `${prefix}${entry.name}/`) : [file];
    })
    .sort();
}

export function fingerprint(root, files) {
  const hash = createHash('sha256');
  for (const file of files) {
    const content = readFileSync(file);
    hash.update(`${path.relative(root, file)}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

export const readIfPresent = (file) => (existsSync(file) ? readFileSync(file, 'utf8') : null);
