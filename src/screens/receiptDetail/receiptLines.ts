import type { ReceiptLine, ReceiptLineUpdate } from '@/api/generated';
import type { ReceiptLineFields } from '@/components/receiptLineSchema';
import { getCalendarDate, type CalendarDate } from '@/utils/dates';

const LINE_GROUPS = ['dropped', 'claimed', 'tracking', 'expired', 'weighed', 'unsent'] as const;

/** A line's status, except for those that are not compared: `weighed`, and `unsent` until the server has them. */
export type LineGroup = (typeof LINE_GROUPS)[number];

export interface LineSection {
  group: LineGroup;
  lines: ReceiptLine[];
}

function getLineGroup({ status, isSoldByWeight }: ReceiptLine): LineGroup {
  return isSoldByWeight && status !== 'claimed' ? 'weighed' : status;
}

/** The non-empty sections in display order. Lines keep the receipt's order within each. */
export function groupLines(lines: ReceiptLine[], isUnsent: boolean): LineSection[] {
  return LINE_GROUPS.map((group) => ({
    group,
    lines: lines.filter((line) => (isUnsent ? 'unsent' : getLineGroup(line)) === group),
  })).filter((section) => section.lines.length > 0);
}

/** The date of the price that the line shows: `lastSeenAt` can belong to a later, higher one. */
export function getLastSeenDate(
  { evidence, lastSeenAt }: ReceiptLine,
  timeZone?: string,
): CalendarDate | null {
  if (evidence) return evidence.observedOn;
  return lastSeenAt === null ? null : getCalendarDate(Date.parse(lastSeenAt), timeZone);
}

/** Omits unchanged fields: `isSoldByWeight` can be other devices' marking, which must not become this one's. */
export function getLineChanges(line: ReceiptLine, fields: ReceiptLineFields): ReceiptLineUpdate {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== line[name as keyof ReceiptLineFields]),
  );
}
