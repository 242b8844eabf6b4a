import type {Records, Unsubscribe} from '../device/types';
import {Collection, type Unreadable} from './Collection';
import {KINDS} from './kinds';
import {auditKind} from './kinds/audit';
import type {AuditRecord} from './kinds/audit/record';
import type {Kind} from './kinds/Kind';
import {locationKind, type StoredLocation} from './kinds/location';
import {photoKind} from './kinds/photo';
import {NEW_PHOTO, type PhotoRecord} from './kinds/photo/record';
import {Signal} from './Signal';

/** One account's work on this device: a collection for each kind. */
export class Store {
  /** Any change but an edit to a draft, which must cost the same however long the queue is. */
  readonly workChanged = new Signal();
  readonly prefix: string;
  readonly photoFolder: string;
  readonly locations: Collection<StoredLocation>;
  readonly audits: Collection<AuditRecord>;
  readonly photos: Collection<PhotoRecord>;
  private readonly collections = new Map<Kind<unknown>, Collection<unknown>>();
  private readonly records: Records;
  private readonly stopWatching: Unsubscribe;

  constructor(records: Records, userId: string) {
    this.records = records;
    this.prefix = `account/${userId}/`;
    this.photoFolder = `photos/${userId}`;
    for (const kind of KINDS) {
      const collection = new Collection(records, this.prefix + kind.prefix, kind.shape);
      this.collections.set(kind, collection);
      if (kind !== auditKind) collection.changed.subscribe(() => this.workChanged.emit());
    }
    this.locations = this.of(locationKind);
    this.audits = this.of(auditKind);
    this.photos = this.of(photoKind);
    this.audits.changed.subscribe(({before, after}) => {
      if (before?.stage !== 'draft' || after?.stage !== 'draft') this.workChanged.emit();
    });
    this.reload();
    this.stopWatching = records.onExternalChange(key => this.notice(key));
  }

  of<Value>(kind: Kind<Value>): Collection<Value> {
    return this.collections.get(kind) as Collection<Value>;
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
    return [...this.collections.values()].flatMap(collection => collection.unreadable());
  }

  discardUnreadable(key: string): void {
    if (!this.unreadable().some(record => record.key === key)) return;
    this.records.remove(key);
    this.notice(key);
  }

  close(): void {
    this.stopWatching();
    for (const collection of this.collections.values()) collection.close();
  }

  private notice(key: string): void {
    for (const collection of this.collections.values()) collection.notice(key);
  }
}
