import type {Records, Unsubscribe} from '../device/types';
import {Collection, type Unreadable} from './Collection';
import {
  auditRecordSchema,
  locationRecordSchema,
  NEW_PHOTO,
  photoRecordSchema,
  type AuditRecord,
  type LocationRecord,
  type PhotoRecord,
} from './format';

/** One account's work on this device. */
export class Store {
  readonly prefix: string;
  readonly photoFolder: string;
  readonly locations: Collection<LocationRecord>;
  readonly audits: Collection<AuditRecord>;
  readonly photos: Collection<PhotoRecord>;
  private readonly records: Records;
  private readonly stopWatching: Unsubscribe;

  constructor(records: Records, userId: string) {
    this.records = records;
    this.prefix = `account/${userId}/`;
    this.photoFolder = `photos/${userId}`;
    this.locations = new Collection(records, `${this.prefix}location/`, locationRecordSchema);
    this.audits = new Collection(records, `${this.prefix}audit/`, auditRecordSchema);
    this.photos = new Collection(records, `${this.prefix}photo/`, photoRecordSchema);
    this.reload();
    this.stopWatching = records.onExternalChange(key => this.notice(key));
  }

  reload(): void {
    for (const key of this.records.keys()) this.notice(key);
  }

  photoPath(photoId: string): string {
    return `${this.photoFolder}/${photoId}.jpg`;
  }

  photo(id: string): PhotoRecord {
    return this.photos.peek(id) ?? NEW_PHOTO;
  }

  changePhoto(id: string, change: Partial<PhotoRecord>): void {
    this.photos.note(id, {...(this.photos.read(id) ?? NEW_PHOTO), ...change});
  }

  unreadable(): Unreadable[] {
    return this.collections().flatMap(collection => collection.unreadable());
  }

  discardUnreadable(key: string): void {
    if (!this.unreadable().some(record => record.key === key)) return;
    this.records.remove(key);
    this.notice(key);
  }

  close(): void {
    this.stopWatching();
    for (const collection of this.collections()) collection.close();
  }

  private notice(key: string): void {
    for (const collection of this.collections()) collection.notice(key);
  }

  private collections(): Pick<Collection<never>, 'notice' | 'unreadable' | 'close'>[] {
    return [this.locations, this.audits, this.photos];
  }
}
