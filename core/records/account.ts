import { z } from 'zod';
import { dataEpochSchema, timestampSchema } from './fields';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;
export const CODE_RESEND_WAIT_SEC = 60;

export const languageSchema = z.enum(['it', 'en']);
export type Language = z.infer<typeof languageSchema>;
export const DEFAULT_LANGUAGE: Language = 'it';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());
const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);
/** A password being checked, not chosen: a short one is simply wrong. */
export const typedPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const codeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

export const credentialsSchema = z.object({
  email: emailSchema,
  password: typedPasswordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const registrationSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  language: languageSchema.optional(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: passwordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const profileSchema = z.object({
  uid: z.string(),
  email: z.string(),
  enrolled: z.boolean(),
  language: languageSchema,
  createdAt: timestampSchema,
  emailConfirmed: z.boolean(),
  dataEpoch: dataEpochSchema,
});
export type UserProfile = z.infer<typeof profileSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().max(512),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const signInSchema = tokensSchema.extend({ profile: profileSchema });
export type SignIn = z.infer<typeof signInSchema>;
