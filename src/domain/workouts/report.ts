import * as v from 'valibot';

export const REPORT_REASON_VALUES = ['unsafe', 'offensive', 'spam', 'stolen', 'other'] as const;

export const ReportReasonSchema = v.picklist(REPORT_REASON_VALUES, 'Choose a reason');

export type ReportReason = v.InferOutput<typeof ReportReasonSchema>;

export const REPORT_REASON_NAMES: Record<ReportReason, string> = {
  unsafe: 'Unsafe training advice',
  offensive: 'Offensive or sexual content',
  spam: 'Spam or advertising',
  stolen: "Someone else's photo or work",
  other: 'Breaks another community rule',
};
