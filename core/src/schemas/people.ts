import {z} from 'zod';
import {userSchema} from './account';
import {idSchema, timeSchema} from './fields';

/** An account, as an admin sees it in a list. */
export const personSchema = userSchema
  .pick({id: true, displayName: true, email: true, role: true, auditCount: true, createdAt: true})
  .extend({suspended: z.boolean()});
export type Person = z.infer<typeof personSchema>;

export const roleChangeSchema = userSchema.pick({role: true});

export const suspensionSchema = z.object({voidAudits: z.boolean().default(false)});

export const ADMIN_ACTIONS = [
  'make_admin',
  'make_auditor',
  'suspend',
  'restore',
  'void_audits',
  'void_audit',
  'take_down_photo',
  'take_down_upload',
  'edit_location',
  'merge_location',
  'delete_location',
  'import_locations',
  'save_content',
  'delete_content',
  'publish_question_set',
] as const;
export type AdminActionKind = (typeof ADMIN_ACTIONS)[number];

/** Who did what, and when. An account that has been deleted has a null name. */
export const adminActionSchema = z.object({
  id: idSchema,
  at: timeSchema,
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  action: z.enum(ADMIN_ACTIONS),
  subjectId: idSchema.nullable(),
  subject: z.string().nullable(),
});
export type AdminAction = z.infer<typeof adminActionSchema>;
