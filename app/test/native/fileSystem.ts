const contents = new Map<string, string>();
const folders = new Set<string>();

const modified = new Map<string, Date>();

const plain = (path: string): string => path.replace(/^file:\/\//, '');
const parent = (path: string): string => path.slice(0, path.lastIndexOf('/'));

function read(path: string): string {
  const data = contents.get(plain(path));
  if (data === undefined) throw new Error(`ENOENT: ${path}`);
  return data;
}

function write(path: string, data: string): void {
  if (!folders.has(parent(path))) throw new Error(`ENOENT: ${parent(path)}`);
  contents.set(path, data);
  for (const changed of [path, parent(path)]) modified.set(changed, new Date());
}

function copy(from: string, to: string): void {
  if (contents.has(to)) throw new Error(`EEXIST: ${to}`);
  write(to, read(from));
}

/** react-native-fs in memory, as strict as on iOS: no missing folder is made, no file is replaced by a copy or a move. */
export const fileSystem = {
  DocumentDirectoryPath: '/Documents',
  CachesDirectoryPath: '/My Caches',
  TemporaryDirectoryPath: '/tmp',
  exists: async (path: string) => contents.has(plain(path)) || folders.has(path),
  async mkdir(path: string): Promise<void> {
    for (let folder = path; folder; folder = parent(folder)) folders.add(folder);
  },
  writeFile: async (path: string, data: string) => write(path, data),
  readFile: async (path: string) => read(path),
  read: async (path: string, length: number, start: number) =>
    Buffer.from(read(path), 'base64').toString('base64', start, start + length),
  async appendFile(path: string, data: string): Promise<void> {
    const pieces = [read(path), data].map(piece => Buffer.from(piece, 'base64'));
    write(path, Buffer.concat(pieces).toString('base64'));
  },
  stat: async (path: string) => ({size: Buffer.from(read(path), 'base64').length}),
  copyFile: async (from: string, to: string) => copy(from, to),
  async moveFile(from: string, to: string): Promise<void> {
    copy(from, to);
    contents.delete(from);
  },
  async unlink(path: string): Promise<void> {
    if (!folders.delete(path)) read(path);
    for (const inside of contents.keys())
      if (`${inside}/`.startsWith(`${plain(path)}/`)) contents.delete(inside);
  },
  async readDir(folder: string) {
    if (!folders.has(folder)) throw new Error(`ENOENT: ${folder}`);
    return [...contents.keys(), ...folders]
      .filter(path => parent(path) === folder)
      .map(path => ({
        name: path.slice(folder.length + 1),
        path,
        mtime: modified.get(path),
        isFile: () => contents.has(path),
      }));
  },
};

/** What a test sees of the disk: base64 by absolute path. */
export const disk = {
  contents,
  wipe(): void {
    contents.clear();
    folders.clear();
  },
};
