import {v5 as digest} from 'uuid';
import {z} from 'zod';
import type {Records} from '../../device/types';
import {stampSchema} from '../stamp';
import {declareShape} from '../stored/shape';

const PREFIX = 'owner/';

const serverSchema = z.object({url: z.string(), id: z.string().optional()});
export type Server = z.infer<typeof serverSchema>;

const ownerSchema = z.object({
  server: serverSchema,
  /** A digest of the email, so that the address itself need not stay on the device. */
  mailbox: z.string(),
  /** When the user asked for a deletion whose outcome is not known. */
  deletionAsked: stampSchema.optional(),
  /** The server no longer has the account. */
  gone: z.boolean().optional(),
});
export type Owner = z.infer<typeof ownerSchema>;
const ownerShape = declareShape(ownerSchema);

export function mailboxOf(email: string): string {
  return digest(`mailto:${email}`, digest.URL);
}

/** A server keeps its id when it moves, and its address when it is set up afresh. */
export function isSameServer(a: Server, b: Server): boolean {
  return a.url === b.url || (!!a.id && a.id === b.id);
}

/** Whose work this device holds, and for which server. It outlasts a sign-out. */
export class Owners {
  private readonly records: Records;
  /** Values that storage refused. They hold for this run. */
  private readonly unstored = new Map<string, Owner>();

  constructor(records: Records) {
    this.records = records;
  }

  get(userId: string): Owner | undefined {
    return this.unstored.get(userId) ?? ownerShape.decode(this.records.get(PREFIX + userId));
  }

  idsWhere(matches: (owner: Owner) => boolean): string[] {
    const stored = this.records.keys().filter(key => key.startsWith(PREFIX));
    const ids = new Set([...stored.map(key => key.slice(PREFIX.length)), ...this.unstored.keys()]);
    return [...ids].filter(id => {
      const owner = this.get(id);
      return !!owner && matches(owner);
    });
  }

  /** The accounts that have had this email on this server. */
  namesakes({mailbox, server}: Owner): string[] {
    return this.idsWhere(owner => owner.mailbox === mailbox && isSameServer(owner.server, server));
  }

  set(userId: string, owner: Owner): void {
    try {
      this.records.set(PREFIX + userId, ownerShape.encode(owner));
      this.unstored.delete(userId);
    } catch {
      this.unstored.set(userId, owner);
    }
  }

  change(userId: string, change: Partial<Owner>): void {
    const owner = this.get(userId);
    if (owner) this.set(userId, {...owner, ...change});
  }

  remove(userId: string): void {
    this.unstored.delete(userId);
    this.records.remove(PREFIX + userId);
  }
}
