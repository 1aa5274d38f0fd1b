/** Returns the params of the EvidenceEditor route that resume `draft`. */
export const createDraftParams = (draft) => ({
  eventId: draft.eventId,
  draftId: draft.id,
  evidenceId: draft.isNew ? undefined : draft.id,
});

/** Returns the params of the EvidenceEditor route that re-inspect `record` in `eventId`. */
export const createReinspectionParams = (record, eventId) => ({
  eventId,
  previousEvidenceId: record.id,
  startsWithCamera: true,
});
