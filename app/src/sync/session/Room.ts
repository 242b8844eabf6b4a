import {PhotoError, type PickedPhoto, type Unsubscribe} from '../../device/types';
import type {Platform} from '../platform';
import {Signal} from '../Signal';

/** Space freed outside the app raises no event, so a refused write is offered another try this often. */
const RETRY_MS = 3000;

interface Released {
  filesGone: Promise<void>;
}

/** Makes room for a write before it is refused: caches go first, then the oldest sent copies. */
export class Room {
  /** The device's own platform, with every write making room for itself. */
  readonly platform: Platform;
  readonly cachesDropped = new Signal();
  private readonly appeared = new Signal();
  private readonly device: Platform;
  private readonly releaseSentCopy: () => Released | false;
  /** Set from a refused write until the next offer to try again. */
  private cancelOffer: Unsubscribe | undefined;
  private releasing = false;

  constructor(device: Platform, releaseSentCopy: () => Released | false) {
    this.device = device;
    this.releaseSentCopy = releaseSentCopy;
    const {records, files} = device;
    this.platform = {
      ...device,
      onRoom: this.appeared.subscribe,
      records: {
        ...records,
        set: (key, value) => this.setRecord(key, value),
        remove: key => {
          records.remove(key);
          this.freed();
        },
      },
      files: {
        ...files,
        write: (path, bytes) => this.writeFile(() => files.write(path, bytes)),
        copy: async (from, to) => {
          if (!(await files.uploadPart(from))) throw new Error(`There is no file at ${from}`);
          await this.writeFile(() => files.copy(from, to));
        },
        remove: path => files.remove(path).then(() => this.freed()),
      },
      pickPhotos: async (source, limit) => {
        const pick = await device.pickPhotos(source, limit);
        if (pick.outcome !== 'picked') return pick;
        return {...pick, photos: pick.photos.map(photo => this.withRoom(photo))};
      },
    };
  }

  close(): void {
    this.cancelOffer?.();
  }

  private withRoom(photo: PickedPhoto): PickedPhoto {
    return {...photo, saveTo: path => this.writeFile(() => photo.saveTo(path))};
  }

  /** A phone's cache is cleared before `dropCaches` returns, so this need not wait. */
  private setRecord(key: string, value: string): void {
    const {records} = this.device;
    for (let cachesGone = records.ownQuota; ; cachesGone = true) {
      try {
        return records.set(key, value);
      } catch (error) {
        void (cachesGone ? this.releaseOrRefuse(error) : this.dropCaches());
      }
    }
  }

  private async writeFile(write: () => Promise<void>): Promise<void> {
    for (let cachesGone = false; ; cachesGone = true) {
      try {
        return await write();
      } catch (error) {
        if (error instanceof PhotoError && error.reason !== 'storage') throw error;
        await (cachesGone ? this.releaseOrRefuse(error) : this.dropCaches());
      }
    }
  }

  private async dropCaches(): Promise<void> {
    await this.device.dropCaches?.().catch(() => undefined);
    this.cachesDropped.emit();
  }

  private releaseOrRefuse(error: unknown): Promise<void> {
    // Releasing a copy may itself write, and that write must not release the next one.
    if (this.releasing) throw error;
    this.releasing = true;
    try {
      const released = this.releaseSentCopy();
      if (released) return released.filesGone.catch(() => undefined);
    } finally {
      this.releasing = false;
    }
    if (!this.cancelOffer) this.offerIn(RETRY_MS);
    throw error;
  }

  private freed(): void {
    if (this.cancelOffer) this.offerIn(0);
  }

  private offerIn(ms: number): void {
    this.cancelOffer?.();
    this.cancelOffer = this.device.time.after(ms, () => {
      this.cancelOffer = undefined;
      this.appeared.emit();
    });
  }
}
