/** Holds JPEG files by relative path. `put` resolves only once the bytes are durable. */
export interface PhotoStore {
  put(path: string, jpeg: Buffer): Promise<void>;
  /** Undefined if there is no such file. */
  get(path: string): Promise<Buffer | undefined>;
  has(path: string): Promise<boolean>;
  remove(path: string): Promise<void>;
}
