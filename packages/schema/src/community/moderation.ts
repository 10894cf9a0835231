import { z } from 'zod';
import { idField, instantField, textField } from '../fields';
import { pageQuerySchema } from './query';

/** Open reports from this many different people hide an item until a moderator decides. */
export const reportsToHide = 3;
/** One person's reports help to hide this many items in 24 hours. The rest wait for a moderator. */
export const hidesPerReporter = 10;

export const targetTypes = ['pitch', 'review', 'trip'] as const;
export const targetTypeField = z.enum(targetTypes);
export type TargetType = (typeof targetTypes)[number];

/** The author is told the category. The reporter's own words go to moderators only. */
export const reportCategories = [
  'wrong',
  'closed',
  'spam',
  'offensive',
  'privacy',
  'other',
] as const;
const categoryField = z.enum(reportCategories);
export type ReportCategory = (typeof reportCategories)[number];

const target = { targetType: targetTypeField, targetId: idField };

/** `POST /reports` → Report. Reporting the same item again does not count twice. */
export const reportInputSchema = z.strictObject({
  ...target,
  reason: textField(1, 1000),
  category: categoryField.default('other'),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportSchema = z.object({
  id: idField,
  ...target,
  reporterId: idField,
  reason: z.string(),
  category: categoryField,
  status: z.enum(['open', 'closed']),
  createdAt: instantField,
});
export type Report = z.infer<typeof reportSchema>;

/** Any reported item, in the terms that a moderator reads it in. */
export const reportedContentSchema = z.object({
  /** The name of the pitch, also for a review, or the title of the trip. */
  title: z.string(),
  text: z.string(),
  tip: z.string().nullable(),
  stars: z.int().nullable(),
  photoKeys: z.array(idField),
  pitchId: idField.nullable(),
  authorId: idField.nullable(),
  authorName: z.string().nullable(),
  updatedAt: instantField,
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

/** `open` waits for a decision, hidden or not yet; `hidden` is what moderators have hidden. */
export const queueNames = ['open', 'hidden'] as const;
export type QueueName = (typeof queueNames)[number];

/** `GET /moderation/queue` → Page<ModerationCase>, last changed first. Moderators only. */
export const queueQuerySchema = pageQuerySchema.extend({
  status: z.enum(queueNames).default('open'),
});
export type QueueQuery = z.infer<typeof queueQuerySchema>;

export const moderationCaseSchema = z.object({
  ...target,
  hidden: z.boolean(),
  content: reportedContentSchema,
  /** Counted by person. */
  openReports: z.int(),
  /** The latest twenty. */
  reports: z.array(
    reportSchema
      .pick({ id: true, reason: true, category: true, status: true, createdAt: true })
      .extend({
        /** Its reporter's open reports, on all items. */
        openByReporter: z.int(),
      }),
  ),
  note: z.string(),
  updatedAt: instantField,
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

/** `POST /moderation/decisions` → 204. Either action closes the item's open reports. */
export const decisionSchema = z.strictObject({
  ...target,
  action: z.enum(['hide', 'restore']),
  /** Shown to the author of what is hidden. */
  note: textField(0, 500).default(''),
});
export type Decision = z.infer<typeof decisionSchema>;

/** `POST /moderation/dismissals`: closes all open reports of the person who sent this one. */
export const dismissalSchema = z.strictObject({ reportId: idField });
export type Dismissal = z.infer<typeof dismissalSchema>;

/** How many items lost a report, and how many of them are visible again. */
export const dismissedSchema = z.object({ dismissed: z.int(), restored: z.int() });
export type Dismissed = z.infer<typeof dismissedSchema>;

/** `GET /me/notices` → Page<Notice>: the caller's hidden items, and on request the restored ones. */
export const noticesQuerySchema = pageQuerySchema.extend({
  include: z.literal('restored').optional(),
});
export type NoticesQuery = z.infer<typeof noticesQuerySchema>;

/** `PUT /me/notices/:id/seen` → 204. */
export const noticeSchema = z.object({
  id: idField,
  ...target,
  title: z.string(),
  pitchId: idField.nullable(),
  /** `reports` means that a moderator has yet to look at it. */
  hiddenBy: z.enum(['reports', 'moderator']),
  categories: z.array(categoryField),
  note: z.string(),
  hiddenAt: instantField,
  /** If this is set, the item is visible again, and what is said of its hiding no longer applies. */
  restoredAt: instantField.nullable(),
  seen: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;
