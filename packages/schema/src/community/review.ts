import { z } from 'zod';
import { idField, instantField, textField } from '../fields';
import { pageQuerySchema } from './query';
import { staySchema } from './stay';

export const reviewLimits = { textLength: 2000, tipLength: 500, pageSize: 20 } as const;

/**
 * `POST /pitches/:id/reviews` → Review. It replaces the caller's earlier review of that pitch.
 * `DELETE /pitches/:id/reviews/mine` → 204.
 */
export const reviewInputSchema = z.strictObject({
  stars: z.int().min(1).max(5),
  text: textField(0, reviewLimits.textLength).default(''),
  tip: textField(0, reviewLimits.tipLength)
    .nullish()
    .transform((tip) => (tip === '' ? null : (tip ?? null))),
  stay: staySchema.default({}),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const voteTallySchema = z.object({ helpfulCount: z.int(), votedHelpful: z.boolean() });
/**
 * `PUT` and `DELETE /reviews/:id/helpful`, `PUT` and `DELETE /tips/:id/helpful` → VoteTally.
 * A review and its tip are voted on separately, and never by their author. Rewriting one
 * takes its votes away.
 */
export type VoteTally = z.infer<typeof voteTallySchema>;

const contribution = {
  id: idField,
  pitchId: idField,
  /** Both are null once the author has deleted their account. */
  authorId: idField.nullable(),
  authorName: z.string().nullable(),
  text: z.string(),
  createdAt: instantField,
  /** When it was last written: the date to show, and what `newest` sorts by. */
  updatedAt: instantField,
  ...voteTallySchema.shape,
};

export const reviewSchema = z.object({
  ...contribution,
  stars: z.int(),
  tip: z.string().nullable(),
  stay: staySchema.default({}),
  /** False if its author left soon after writing it. */
  isRated: z.boolean().default(true),
  /** Only its author is ever sent a hidden review, as `myReview`. */
  hidden: z.boolean(),
});
export type Review = z.infer<typeof reviewSchema>;

/** A tip has the id of its review, and is reported as that review. */
export const tipSchema = z.object(contribution);
export type Tip = z.infer<typeof tipSchema>;

export const reviewSorts = ['newest', 'helpful'] as const;
export type ReviewSort = (typeof reviewSorts)[number];

/**
 * `GET /pitches/:id/reviews` → Page<Review>, newest first by default.
 * `GET /pitches/:id/tips` → Page<Tip>, most helpful first by default.
 */
export const reviewQuerySchema = pageQuerySchema.extend({ sort: z.enum(reviewSorts).optional() });
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;

/**
 * `GET /me/blocks` → Page<BlockedAuthor>; `PUT` and `DELETE /me/blocks/:userId` → 204.
 * A block hides an author's reviews, tips and shared trips from the caller. Places stay.
 */
export const blockedAuthorSchema = z.object({
  userId: idField,
  displayName: z.string(),
  blockedAt: instantField,
});
export type BlockedAuthor = z.infer<typeof blockedAuthorSchema>;
