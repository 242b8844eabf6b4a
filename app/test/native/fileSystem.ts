const contents = new Map<string, string>();
const folders = new Set<string>();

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
}

function copy(from: string, to: string): void {
  if (contents.has(to)) throw new Error(`EEXIST: ${to}`);
  write(to, read(from));
}

/** react-native-fs in memory, as strict as on iOS: no missing folder is made, no file is replaced by a copy or a move. */
export const fileSystem = {
  DocumentDirectoryPath: '/Documents',
  exists: async (path: string) => contents.has(plain(path)) || folders.has(path),
  async mkdir(path: string): Promise<void> {
    for (let folder = path; folder; folder = parent(folder)) folders.add(folder);
  },
  writeFile: async (path: string, data: string) => write(path, data),
  readFile: async (path: string) => read(path),
  stat: async (path: string) => ({size: Buffer.from(read(path), 'base64').length}),
  copyFile: async (from: string, to: string) => copy(from, to),
  async moveFile(from: string, to: string): Promise<void> {
    copy(from, to);
    contents.delete(from);
  },
  async unlink(path: string): Promise<void> {
    read(path);
    contents.delete(plain(path));
  },
  async readDir(folder: string): Promise<{name: string; isFile: () => boolean}[]> {
    if (!folders.has(folder)) throw new Error(`ENOENT: ${folder}`);
    return [...contents.keys(), ...folders]
      .filter(path => parent(path) === folder)
      .map(path => ({name: path.slice(folder.length + 1), isFile: () => contents.has(path)}));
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
