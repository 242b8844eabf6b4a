import type {Exclusive, Files, Records, Secrets} from '../../src/device/types';

/** `fail` makes one write throw, as on a full disk. `kill` ends the process just before it. */
export type WriteFault = 'fail' | 'kill' | undefined;

export interface DeviceProcess {
  alive: boolean;
  records: Records;
  files: Files;
  secrets: Secrets;
  exclusive: Exclusive;
  saveFile(path: string, content: Blob): void;
  kill(): void;
}

/** A device's storage in memory. It outlives its processes, and several at once are browser tabs. */
export class MemoryDevice {
  records = new Map<string, string>();
  files = new Map<string, Blob>();
  secrets = new Map<string, string>();
  /** In characters of keys and values, as a browser counts. */
  capacity = Infinity;
  beforeWrite: (key: string) => WriteFault = () => undefined;
  /** How a tab hears of another's write. A browser does not tell it at once. */
  deliver: (tell: () => void) => void = tell => void Promise.resolve().then(tell);
  private readonly watchers = new Map<(key: string) => void, DeviceProcess>();
  private readonly lastInLine = new Map<string, Promise<unknown>>();

  private hasRoom(key: string, value: string): boolean {
    if (this.capacity === Infinity) return true;
    const after = [...new Map(this.records).set(key, value)];
    return after.flat().join('').length <= this.capacity;
  }

  start(): DeviceProcess {
    let copy: Pick<MemoryDevice, 'records' | 'files' | 'secrets'> | undefined;
    const disk = () => copy ?? this;
    const heldLocks = new Set<() => void>();

    const write = (key: string, canFail: boolean) => {
      const fault = process.alive ? this.beforeWrite(key) : undefined;
      if (fault === 'kill') process.kill();
      if (fault === 'fail' && canFail) throw new Error('The disk is full');
    };
    const tellOthers = (key: string) => {
      for (const [listener, owner] of this.watchers)
        if (process.alive && owner !== process)
          this.deliver(() => owner.alive && this.watchers.has(listener) && listener(key));
    };

    const process: DeviceProcess = {
      alive: true,
      // Code cannot be stopped halfway, so a killed process runs on against a copy that nobody sees.
      kill: () => {
        if (!process.alive) return;
        process.alive = false;
        copy = {
          records: new Map(this.records),
          files: new Map(this.files),
          secrets: new Map(this.secrets),
        };
        for (const release of heldLocks) release();
      },
      records: {
        get: key => disk().records.get(key),
        set: (key, value) => {
          write(key, true);
          if (!this.hasRoom(key, value)) throw new Error('The quota is used up');
          disk().records.set(key, value);
          tellOthers(key);
        },
        remove(key) {
          write(key, false);
          disk().records.delete(key);
          tellOthers(key);
        },
        keys: () => [...disk().records.keys()],
        onExternalChange: listener => {
          this.watchers.set(listener, process);
          return () => void this.watchers.delete(listener);
        },
      },
      saveFile(path, content) {
        write(path, true);
        disk().files.set(path, content);
      },
      files: {
        uploadPart: async path => disk().files.get(path) ?? null,
        displayUri: async path => (disk().files.has(path) ? `file:///${path}` : null),
        async read(path) {
          const content = disk().files.get(path);
          return content ? new Uint8Array(await content.arrayBuffer()) : null;
        },
        write: async (path, bytes) => process.saveFile(path, new Blob([bytes as BlobPart])),
        async copy(from, to) {
          const content = disk().files.get(from);
          if (!content) throw new Error(`There is no file at ${from}`);
          process.saveFile(to, content);
        },
        async remove(path) {
          write(path, false);
          disk().files.delete(path);
        },
        list: async folder =>
          [...disk().files.keys()].filter(path => path.startsWith(`${folder}/`)),
      },
      secrets: {
        get: async key => disk().secrets.get(key),
        async set(key, value) {
          write(key, true);
          disk().secrets.set(key, value);
        },
        async remove(key) {
          write(key, false);
          disk().secrets.delete(key);
        },
      },
      exclusive: async (name, task) => {
        if (!process.alive) return task();
        const earlier = this.lastInLine.get(name);
        let release = () => {};
        const mine = Promise.all([earlier, new Promise<void>(resolve => (release = resolve))]);
        this.lastInLine.set(
          name,
          mine.then(() => undefined),
        );
        heldLocks.add(release);
        try {
          await earlier;
          return await task();
        } finally {
          heldLocks.delete(release);
          release();
        }
      },
    };
    return process;
  }
}
