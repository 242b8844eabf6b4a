/** What the app needs from a device. Each has a module in this folder, with a `.web` twin. */

export type Unsubscribe = () => void;

/** Small durable records: drafts, the outbox and settings. Never a cache. */
export interface Records {
  /** True if the store has a limit of its own, so that dropping caches gives it no room. */
  ownQuota?: boolean;
  get(key: string): string | undefined;
  /** Throws if the value was not stored, and then the earlier value stands. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Reports keys written by another browser tab. Never fires on a phone. */
  onExternalChange(listener: (key: string) => void): Unsubscribe;
}

/** Large JSON values that can be fetched again. Kept apart, so that they never crowd out a draft. */
export interface Cache {
  get(key: string): Promise<unknown>;
  set(key: string, value: unknown): Promise<void>;
  removeByPrefix(prefix: string): Promise<void>;
}

export interface Secrets {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls back with the present state, then on every change. It is a hint: a link may be up and useless. */
  watch(listener: (online: boolean) => void): Unsubscribe;
}

/** Runs one task of a name at a time, across browser tabs too. */
export type Exclusive = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;

/** What `FormData.append` takes for a file on this platform. */
export type UploadPart = Blob | {uri: string; name: string; type: string; size: number};

/** Durable files. Paths are relative to the documents folder, which an update may move. */
export interface Files {
  /** Null if the file is gone. */
  uploadPart(path: string): Promise<UploadPart | null>;
  /** An address that an image can show, or null if the file is gone. */
  displayUri(path: string): Promise<string | null>;
  /** Null if the file is gone. */
  read(path: string): Promise<Uint8Array | null>;
  /** Stores all of the bytes, or rejects. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Succeeds if the file is already gone. */
  remove(path: string): Promise<void>;
  /** The paths of the files directly inside a folder. */
  list(folder: string): Promise<string[]>;
}

export type DocumentType = 'csv' | 'xlsx' | 'zip';

export interface PickedDocument {
  name: string;
  /** In bytes. */
  size: number;
  upload: UploadPart;
  bytes(): Promise<Uint8Array>;
}

/** Null if the user cancelled. The types only guide the picker: any file may come back. */
export type PickDocument = (options: {types: DocumentType[]}) => Promise<PickedDocument | null>;

export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhoto {
  /** Stores the picture at `path`: a JPEG, upright, at most 1600 px, without metadata. Rejects with a `PhotoError`. */
  saveTo(path: string): Promise<void>;
}

export type PhotoPick =
  {outcome: 'picked'; photos: PickedPhoto[]} | {outcome: 'cancelled' | 'denied' | 'unavailable'};

export class PhotoError extends Error {
  readonly reason: 'unreadable' | 'storage';

  constructor(reason: PhotoError['reason'], cause?: unknown) {
    super(`The photo was not saved: ${reason}`, {cause});
    this.reason = reason;
  }
}

/** Some pickers cannot enforce `limit`. One photo too many then comes back, so that the caller can say so. */
export type PickPhotos = (source: PhotoSource, limit: number) => Promise<PhotoPick>;

export type PositionResult =
  | {outcome: 'fix'; lat: number; lng: number; accuracyMetres: number; takenAt: number}
  | {outcome: 'denied' | 'switched_off' | 'timeout'};

export type CurrentPosition = () => Promise<PositionResult>;
