import { z } from 'zod';
import { idField } from './fields';

export const photoLimits = {
  maxBytes: 5 * 1024 * 1024,
  /** The longer side, in pixels. */
  maxSidePx: 2048,
  thumbnailSidePx: 480,
} as const;

/** A sender who chooses the key can name a photo before it is uploaded, and can safely retry. */
export const photoUploadQuerySchema = z.strictObject({ key: idField.optional() });
export type PhotoUploadQuery = z.infer<typeof photoUploadQuerySchema>;

export const photoUploadReplySchema = z.object({ photoKey: idField });
export type PhotoUploadReply = z.infer<typeof photoUploadReplySchema>;

export const photoSizes = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof photoSizes)[number];

export const photoQuerySchema = z.strictObject({ size: z.enum(photoSizes).default('full') });
export type PhotoQuery = z.infer<typeof photoQuerySchema>;
