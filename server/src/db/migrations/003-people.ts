import type {Kysely} from 'kysely';

export async function up({schema}: Kysely<unknown>): Promise<void> {
  const steps = [
    schema.alterTable('users').addColumn('suspendedAt', 'bigint'),
    schema.createIndex('usersByAge').on('users').columns(['createdAt', 'id']),
    schema.alterTable('photos').addColumn('spotId', 'uuid'),
    schema
      .createTable('removedPhotos')
      .addColumn('id', 'uuid', column => column.primaryKey().notNull())
      .addColumn('auditId', 'uuid', column => column.notNull()),
    schema.createIndex('removedPhotosByAudit').on('removedPhotos').column('auditId'),
    schema
      .createTable('adminActions')
      .addColumn('id', 'uuid', column => column.primaryKey().notNull())
      .addColumn('number', 'bigint', column => column.notNull())
      .addColumn('at', 'bigint', column => column.notNull())
      .addColumn('actorId', 'uuid', column => column.references('users.id').onDelete('set null'))
      .addColumn('action', 'text', column => column.notNull())
      .addColumn('subjectId', 'uuid')
      .addColumn('subject', 'text'),
    schema.createIndex('adminActionsInOrder').on('adminActions').columns(['number', 'id']),
  ];
  for (const step of steps) await step.execute();
}
