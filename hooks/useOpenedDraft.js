import { useEffect, useState } from 'react';

import useReportError from './useReportError';
import useWorkspace from './useWorkspace';

/** Resumes or starts the editor's draft. Returns it as it was when opened; it is never reloaded. */
const useOpenedDraft = ({ eventId, evidenceId, draftId, previousEvidenceId, category }) => {
  const { drafts } = useWorkspace();
  const reportError = useReportError();
  const [result, setResult] = useState({ draft: null, error: null });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const fields = category ? { category } : {};
    drafts.openDraft({ eventId, evidenceId, draftId, previousEvidenceId, fields }).then(
      (draft) => setResult({ draft, error: null }),
      (error) => {
        reportError(error);
        setResult({ draft: null, error });
      },
    );
  }, [
    drafts,
    reportError,
    eventId,
    evidenceId,
    draftId,
    previousEvidenceId,
    category,
    attemptCount,
  ]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
};

export default useOpenedDraft;
