import dayjs from 'dayjs';

export const FINDING_STATUSES = ['open', 'fixed', 'verified', 'noAction'];

/**
 * Computes the fields that the server sets on a new record. See docs/follow-up.md.
 *
 * @param {{ id: string, capturedAt: string }} record
 * @param {{ findingId: string, inspectionOrder: number } | null} [previous] The record that it
 *   re-inspects.
 */
export const computeFindingFields = ({ id, capturedAt }, previous) => ({
  findingId: previous?.findingId ?? id,
  inspectionOrder: Math.max(Date.parse(capturedAt), (previous?.inspectionOrder ?? -Infinity) + 1),
});

/** Counts the days that a record has been open after its due date. `today` is YYYY-MM-DD. */
export const countOverdueDays = ({ status, dueDate }, today) =>
  status === 'open' && dueDate !== null && dueDate < today ? dayjs(today).diff(dueDate, 'day') : 0;
