/** The part of expo-file-system that the adapters use, in memory, for `jest.mock`. */
export const disk = {
  files: new Map<string, { bytes: Uint8Array; lastModified: number }>(),
  isFull: false,
};

beforeEach(() => {
  disk.files.clear();
  disk.isFull = false;
});

export const Paths = {
  document: 'file:///documents',
  cache: 'file:///cache',
  get availableDiskSpace() {
    return disk.isFull ? 0 : 1e9;
  },
};

function getEntry(uri: string) {
  const entry = disk.files.get(uri);
  if (!entry) throw new Error(`ENOENT: ${uri}`);
  return entry;
}

export class File {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get lastModified() {
    return getEntry(this.uri).lastModified;
  }

  create() {
    disk.files.set(this.uri, { bytes: new Uint8Array(), lastModified: Date.now() });
  }

  write(bytes: Uint8Array) {
    if (disk.isFull) throw new Error(`ENOSPC: ${this.uri}`);
    disk.files.set(this.uri, { bytes, lastModified: Date.now() });
  }

  bytes() {
    return Promise.resolve(getEntry(this.uri).bytes);
  }

  moveSync(destination: File) {
    disk.files.set(destination.uri, getEntry(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`ENOENT: ${this.uri}`);
  }
}

export class Directory {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = `${segments.join('/')}/`;
  }

  get exists() {
    return [...disk.files.keys()].some((uri) => uri.startsWith(this.uri));
  }

  list() {
    if (!this.exists) throw new Error(`ENOENT: ${this.uri}`);
    const uris = [...disk.files.keys()].filter((uri) => uri.startsWith(this.uri));
    return uris.map((uri) => new File(uri));
  }

  delete() {
    for (const file of this.list()) file.delete();
  }
}
