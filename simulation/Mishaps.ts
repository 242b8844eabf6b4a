import {openWork, saveWork} from '../app/src/sync/transfer/workFile';
import type {Backup} from './Backup';
import {photosOf, type Ledger, type Survey} from './Ledger';
import type {App, Phone} from './Phone';
import {DAY} from './VirtualTime';
import type {World} from './World';

const KEPT_MS = 30 * DAY;

/** Restores, lost files and carried files, and what each one lets the ledger expect. */
export class Mishaps {
  private backup: Backup | undefined;
  private pocket: {from: Phone; surveys: Survey[]; bytes: Uint8Array} | undefined;

  constructor(
    private readonly world: World,
    private readonly ledger: Ledger,
    private readonly count: (name: string) => void,
  ) {}

  async backUp(): Promise<void> {
    this.backup = await this.world.backUp();
  }

  async restore(): Promise<void> {
    const {world, ledger, backup} = this;
    if (!backup) return;
    this.count('restores');
    const before = await this.statuses();
    await world.restore(backup, world.random.pick(['folder', 'dump'] as const));
    const after = await this.statuses();
    for (const made of ledger.locations) {
      made.restored = true;
      made.aged ||= world.time.now() - made.at > KEPT_MS;
    }
    for (const survey of ledger.surveys) {
      this.shake(survey);
      if (before.has(survey.id) && !after.has(survey.id)) this.count('audits lost by a restore');
      if (survey.voided === 'no' || survey.voided === 'unknown') continue;
      const status = after.get(survey.id);
      // A restore may take a void back. So may a second device, which never heard of it.
      if (survey.voided === 'perhaps' || status === 'submitted' || survey.carried)
        survey.voided = 'unknown';
      else survey.voided = status ? 'yes' : 'buried';
    }
  }

  async loseServerFile(): Promise<void> {
    const photo = this.somePhoto(this.ledger.surveys);
    if (!photo) return;
    this.count('files lost by the server');
    this.shake(photo.survey);
    await this.world.loseFile(photo.id);
  }

  loseDeviceFile(phone: Phone): void {
    const photo = this.somePhoto(this.ledger.surveys.filter(survey => survey.phone === phone));
    if (!photo) return;
    this.count('files lost by a device');
    phone.device.files.delete(`photos/${photo.survey.ownerId}/${photo.id}.jpg`);
    this.ledger.lostPhotoIds.add(photo.id);
  }

  /** Opens the file that the account saved on another device, or else saves its unsent audits. */
  async carry(phone: Phone, {account}: App): Promise<void> {
    const {pocket, ledger} = this;
    if (pocket && pocket.from !== phone && pocket.surveys[0]?.ownerId === account.userId) {
      this.count('carried files');
      ledger.visits.push({phone, ownerId: account.userId});
      for (const survey of pocket.surveys) {
        (survey.carried ??= []).push(phone);
        if (survey.voided === 'buried') survey.voided = 'unknown';
      }
      const file = {size: pocket.bytes.length, bytes: async () => pocket.bytes};
      // Reading a file pauses between its parts, so time must pass.
      await this.world.finish(openWork(account, file)).catch((error: {code?: string}) => {
        if (error.code !== 'storage_full') throw error;
      });
      return;
    }
    const unsent = account.outboxState.get().items.filter(({state}) => state !== 'sent');
    const surveys = ledger.surveys.filter(
      ({id, state}) => state === 'submitted' && unsent.some(item => item.id === id),
    );
    if (surveys.length === 0) return;
    const ids = surveys.map(({id}) => id);
    this.pocket = {from: phone, surveys, bytes: (await saveWork(account, ids)).bytes};
  }

  private shake(survey: Survey): void {
    if (!survey.submitted) return;
    survey.shaken = true;
    survey.aged ||= this.world.time.now() - survey.submitted.at > KEPT_MS;
  }

  private somePhoto(surveys: Survey[]): {id: string; survey: Survey} | undefined {
    const photos = surveys
      .filter(({state}) => state === 'submitted')
      .flatMap(survey => photosOf(survey).map(({id}) => ({id, survey})));
    return photos.length > 0 ? this.world.random.pick(photos) : undefined;
  }

  private async statuses(): Promise<Map<string, string>> {
    const {db} = this.world.server.context;
    const rows = await db.selectFrom('audits').select(['id', 'status']).execute();
    return new Map(rows.map(({id, status}) => [id, status]));
  }
}
