// Stands in for expo-file-system's File and Directory, in memory. Tests look into it through `files`.
const DOCUMENTS = 'file:///documents';
const CACHE = 'file:///cache';

// Each file's bytes by its uri.
export const files = new Map();
const folders = new Set();

export function resetFake() {
  files.clear();
  folders.clear();
}

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
const folderExists = (uri) => [DOCUMENTS, CACHE].includes(uri) || folders.has(uri);

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return folderExists(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`Unable to create ${this.uri}: it already exists`);
    folders.add(this.uri);
  }
}

export const Paths = { document: new Directory(DOCUMENTS), cache: new Directory(CACHE) };

function contentOf({ uri }) {
  if (!files.has(uri)) throw new Error(`${uri} does not exist`);
  return files.get(uri);
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`Unable to create ${this.uri}: it already exists`);
    this.write('');
  }

  write(content, { append } = {}) {
    if (!folderExists(this.uri.replace(/\/[^/]*$/, ''))) throw new Error(`${this.uri} has no folder`);
    const before = append && this.exists ? [contentOf(this)] : [];
    files.set(this.uri, Buffer.concat([...before, Buffer.from(content)]));
  }

  async copy(destination) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    destination.write(contentOf(this));
  }

  async bytes() {
    return new Uint8Array(contentOf(this));
  }

  async text() {
    return Buffer.from(contentOf(this)).toString();
  }

  async json() {
    return JSON.parse(await this.text());
  }

  delete() {
    contentOf(this);
    files.delete(this.uri);
  }
}
