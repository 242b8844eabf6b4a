import type {ColumnDefinitionBuilder as Column, Kysely} from 'kysely';

const key = (column: Column): Column => column.primaryKey().notNull();
const required = (column: Column): Column => column.notNull();
const keptUser = (column: Column): Column => column.references('users.id').onDelete('set null');
const ownedBy =
  (parent: string) =>
  (column: Column): Column =>
    column.notNull().references(parent).onDelete('cascade');

const INDEXES: [name: string, table: string, columns: string[]][] = [
  ['sessionsByUser', 'sessions', ['userId']],
  ['locationsByChange', 'locations', ['change', 'id']],
  ['locationsByCreator', 'locations', ['createdBy']],
  ['auditsByLocation', 'audits', ['locationId', 'status', 'submittedAt', 'stampedAt', 'id']],
  // The last three columns let points and challenge progress be read from the index alone.
  [
    'auditsByAuditor',
    'audits',
    ['auditorId', 'submittedAt', 'stampedAt', 'id', 'status', 'points', 'locationId'],
  ],
  ['photosByAudit', 'photos', ['auditId']],
  ['photosByUploader', 'photos', ['uploaderId']],
  ['photosByExpiry', 'photos', ['listed', 'uploadedAt']],
  ['newsByDate', 'news', ['publishedAt', 'id']],
];

export async function up({schema}: Kysely<unknown>): Promise<void> {
  const tables = [
    schema
      .createTable('installation')
      .addColumn('id', 'integer', key)
      .addColumn('signingSecret', 'text', required)
      .addColumn('lastChange', 'bigint', required),
    schema
      .createTable('users')
      .addColumn('id', 'uuid', key)
      .addColumn('email', 'text', column => column.notNull().unique())
      .addColumn('passwordHash', 'text', required)
      .addColumn('displayName', 'text', required)
      .addColumn('phone', 'text')
      .addColumn('role', 'text', required)
      .addColumn('language', 'text', required)
      .addColumn('resetCodeHash', 'text')
      .addColumn('resetExpiresAt', 'bigint')
      .addColumn('createdAt', 'bigint', required),
    schema
      .createTable('sessions')
      .addColumn('id', 'uuid', key)
      .addColumn('userId', 'uuid', ownedBy('users.id'))
      .addColumn('refreshHash', 'text', column => column.notNull().unique())
      .addColumn('expiresAt', 'bigint', required),
    schema
      .createTable('attempts')
      .addColumn('key', 'text', key)
      .addColumn('count', 'integer', required)
      .addColumn('resetsAt', 'bigint', required),
    schema
      .createTable('questionSets')
      .addColumn('id', 'uuid', key)
      .addColumn('version', 'integer', column => column.unique())
      .addColumn('basedOn', 'integer')
      .addColumn('retired', 'integer', required)
      .addColumn('categoryCount', 'integer', required)
      .addColumn('questionCount', 'integer', required)
      .addColumn('updatedAt', 'bigint', required)
      .addColumn('categories', 'text', required),
    schema
      .createTable('locations')
      .addColumn('id', 'uuid', key)
      .addColumn('name', 'text', required)
      .addColumn('type', 'text', required)
      .addColumn('address', 'text', required)
      .addColumn('lat', 'double precision', required)
      .addColumn('lng', 'double precision', required)
      .addColumn('createdBy', 'uuid', keptUser)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('hidden', 'integer', required)
      .addColumn('auditCount', 'integer', required)
      .addColumn('latestAuditId', 'uuid')
      .addColumn('change', 'bigint', required),
    schema
      .createTable('audits')
      .addColumn('id', 'uuid', key)
      .addColumn('locationId', 'uuid', column => column.notNull().references('locations.id'))
      .addColumn('auditorId', 'uuid', keptUser)
      .addColumn('auditorName', 'text', required)
      .addColumn('auditorPhone', 'text')
      .addColumn('questionSetVersion', 'integer', required)
      .addColumn('status', 'text', required)
      .addColumn('overallScore', 'integer')
      .addColumn('scoredCategories', 'integer', required)
      .addColumn('applicableCategories', 'integer', required)
      .addColumn('criticalBarriers', 'integer', required)
      .addColumn('points', 'integer', required)
      .addColumn('startedAt', 'bigint', required)
      .addColumn('submittedAt', 'bigint', required)
      .addColumn('stampedAt', 'bigint', required)
      .addColumn('receivedAt', 'bigint', required)
      .addColumn('voidedAt', 'bigint')
      .addColumn('voidReason', 'text')
      .addColumn('contentHash', 'text', required)
      .addColumn('categoryKeys', 'text', required)
      .addColumn('categoryScores', 'text', required)
      .addColumn('photoIds', 'text', required)
      // Last, so that SQLite reads every other column without following overflow pages.
      .addColumn('answers', 'text', required),
    schema
      .createTable('photos')
      .addColumn('id', 'uuid', key)
      // No foreign key: a photo may arrive before its audit.
      .addColumn('auditId', 'uuid', required)
      .addColumn('questionKey', 'text', required)
      .addColumn('uploaderId', 'uuid', keptUser)
      .addColumn('contentHash', 'text', required)
      .addColumn('storagePath', 'text', required)
      .addColumn('listed', 'integer', required)
      .addColumn('analysisStatus', 'text', required)
      .addColumn('detections', 'text', required)
      .addColumn('uploadedAt', 'bigint', required),
    schema
      .createTable('articles')
      .addColumn('id', 'uuid', key)
      .addColumn('category', 'text', required)
      .addColumn('position', 'bigint', required)
      .addColumn('updatedAt', 'bigint', required)
      .addColumn('title', 'text', required)
      .addColumn('body', 'text', required),
    schema.createTable('seededArticles').addColumn('id', 'uuid', key),
    schema
      .createTable('news')
      .addColumn('id', 'uuid', key)
      .addColumn('publishedAt', 'bigint', required)
      .addColumn('title', 'text', required)
      .addColumn('body', 'text', required),
    schema
      .createTable('challenges')
      .addColumn('id', 'uuid', key)
      .addColumn('title', 'text', required)
      .addColumn('startsAt', 'bigint', required)
      .addColumn('endsAt', 'bigint', required)
      .addColumn('goalCount', 'integer', required)
      .addColumn('locationType', 'text'),
    schema
      .createTable('participants')
      .addColumn('challengeId', 'uuid', ownedBy('challenges.id'))
      .addColumn('userId', 'uuid', ownedBy('users.id'))
      .addColumn('joinedAt', 'bigint', required)
      .addPrimaryKeyConstraint('participantsKey', ['challengeId', 'userId']),
  ];
  for (const table of tables) await table.execute();
  for (const [name, table, columns] of INDEXES) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
}
