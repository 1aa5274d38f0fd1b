import { useRef, useState } from 'react';

import useReportError from './useReportError';
import useWorkspace from './useWorkspace';

/**
 * Holds the editor's fields in memory and writes each change to the draft, so that typed text
 * survives both process termination and a failed write.
 */
const useDraftFields = (draft) => {
  const { drafts } = useWorkspace();
  const reportError = useReportError();
  const [fields, setFields] = useState({
    ...draft.fields,
    title: draft.fields.title ?? '',
    description: draft.fields.description ?? '',
  });
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  // Dictation and location callbacks change fields between renders.
  const fieldsRef = useRef(fields);
  const unwrittenChangesRef = useRef({});

  const updateFields = (changes) => {
    fieldsRef.current = { ...fieldsRef.current, ...changes };
    setFields(fieldsRef.current);

    // The changes of a failed write are repeated in the next one.
    const unwrittenChanges = { ...unwrittenChangesRef.current, ...changes };
    unwrittenChangesRef.current = unwrittenChanges;
    drafts.updateDraft(draft.id, unwrittenChanges).then(
      () => {
        if (unwrittenChangesRef.current === unwrittenChanges) unwrittenChangesRef.current = {};
        setHasWriteFailed(false);
      },
      (error) => {
        reportError(error);
        setHasWriteFailed(true);
      },
    );
  };

  return { fields, getFields: () => fieldsRef.current, updateFields, hasWriteFailed };
};

export default useDraftFields;
