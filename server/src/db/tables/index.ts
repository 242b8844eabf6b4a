import type {Kysely} from 'kysely';
import type {AccountTables} from './accounts';
import type {AuditTables} from './audits';
import type {PhotoTables} from './photos';
import type {ContentTables} from './content';

export type * from './accounts';
export type * from './audits';
export type * from './photos';
export type * from './content';

export type Tables = AccountTables & AuditTables & PhotoTables & ContentTables;

export type Database = Kysely<Tables>;
