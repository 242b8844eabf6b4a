import {z} from 'zod';
import {LIMITS} from '../limits';
import {toAsciiDigits} from '../text/digits';
import {
  emailSchema,
  idSchema,
  languageSchema,
  nameSchema,
  passwordSchema,
  phoneSchema,
  shortInputSchema,
  timeSchema,
} from './fields';

export const userSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  phone: z.string().nullable(),
  email: z.string(),
  role: z.enum(['auditor', 'admin']),
  language: z.string(),
  points: z.int(),
  auditCount: z.int(),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({
  displayName: nameSchema,
  phone: phoneSchema.nullish(),
  language: languageSchema,
});
export const profileChangeSchema = profileSchema.partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** A code counts as the same whatever its case, spaces, dashes and script of digits. */
export const codeSchema = shortInputSchema.overwrite(typed =>
  toAsciiDigits(typed)
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase(),
);

export const signUpSchema = profileSchema.extend({
  email: emailSchema,
  password: passwordSchema,
  /** Needed only where the operator has closed sign-up. */
  code: codeSchema.optional(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: shortInputSchema.normalize('NFC').min(1).max(LIMITS.passwordMax),
});
export type SignIn = z.infer<typeof signInSchema>;

export const refreshSchema = z.object({
  refreshToken: z.string().min(1).max(500),
  /** Lets the server tell an account that is gone from a session that has ended. */
  userId: idSchema.optional(),
});

export const tokensSchema = z.object({accessToken: z.string(), refreshToken: z.string()});
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionSchema = tokensSchema.extend({
  user: userSchema,
  /** As in `GET /health`. Release 0.1.0 does not send it. */
  serverId: z.string().optional(),
});
export type Session = z.infer<typeof sessionSchema>;

export const resetRequestSchema = z.object({email: emailSchema});

/** How the code reaches the user. It depends on whether the server can send mail, never on the address. */
export const resetDeliverySchema = z.object({delivery: z.enum(['email', 'operator'])});
export type ResetDelivery = z.infer<typeof resetDeliverySchema>;

export const resetConfirmSchema = z.object({
  email: emailSchema,
  code: codeSchema.min(1).max(40),
  password: passwordSchema,
});
export type ResetConfirm = z.infer<typeof resetConfirmSchema>;
