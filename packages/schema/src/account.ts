import { z } from 'zod';
import { idField, instantField, textField } from './fields';
import { saying } from './problems';

// Letters of any script. Left out are quotes, and `%`, `!` and `?`, with which mail servers can be
// led to deliver one address to another's mailbox.
const word = /[\p{L}\p{M}\p{N}#$&'*+/=^_`{|}~-]+/u.source;
const label = /[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/u.source;
const pattern = new RegExp(`^${word}(\\.${word})*@(${label}\\.)+(?=\\p{L}[^.])${label}$`, 'u');

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(254)
  .pipe(z.email({ pattern }));
export const displayNameField = textField(2, 30);

export const codeRequestSchema = z.strictObject({ email: emailField });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** `terminal` when the server has no mail server and prints codes instead. */
export const codeReplySchema = z.object({ delivery: z.enum(['mail', 'terminal']) });
export type CodeReply = z.infer<typeof codeReplySchema>;

export const verifyRequestSchema = z.strictObject({
  email: emailField,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .refine(
      (code) => /^\d{6}$/.test(code),
      saying({ en: 'The code has six digits.', de: 'Der Code hat sechs Ziffern.' }),
    ),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const userSchema = z.object({
  id: idField,
  email: z.string(),
  displayName: z.string(),
  isModerator: z.boolean(),
  createdAt: instantField,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const profileChangeSchema = z.strictObject({ displayName: displayNameField });
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/**
 * The 401 for a token of a deleted account. `deletionReceipt` is the UUID v5 of
 * `deletionReceiptName` under the user's id, which no other server could work out from the token.
 */
export const deletedAccountSchema = z.object({ deletionReceipt: idField });
export const deletionReceiptName = 'account-deleted';
