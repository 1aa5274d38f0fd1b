import { create } from 'zustand';

/**
 * Photos between the shutter or gallery and the draft, shared by the camera and the editor:
 * `[{ id, draftId, source, error }]`. An entry leaves when it is stored or dismissed.
 */
export const usePhotoImportStore = create(() => ({ imports: [] }));

let lastImportId = 0;
let queueTail = Promise.resolve();
const pendingSelections = new Set();

const updateImports = (update) =>
  usePhotoImportStore.setState(({ imports }) => ({ imports: update(imports) }));

export const listPhotoImports = (draftId) =>
  usePhotoImportStore.getState().imports.filter((entry) => entry.draftId === draftId);

export const removePhotoImport = (importId) =>
  updateImports((imports) => imports.filter(({ id }) => id !== importId));

/** Queues `runImport`. Imports run one at a time, because each decodes a full-size bitmap. */
export const enqueuePhotoImport = ({ draftId, source }, runImport) => {
  lastImportId += 1;
  const id = lastImportId;
  updateImports((imports) => [...imports, { id, draftId, source, error: null }]);
  queueTail = queueTail.then(runImport).then(
    () => removePhotoImport(id),
    (error) =>
      updateImports((imports) =>
        imports.map((entry) => (entry.id === id ? { ...entry, error } : entry)),
      ),
  );
};

/**
 * Runs `selectPhotos`, which ends by queueing its imports. The system picker closes before it has
 * copied the files, so the user can press Save in between.
 */
export const trackGallerySelection = (selectPhotos) => {
  const selection = selectPhotos();
  pendingSelections.add(selection);
  return selection.finally(() => pendingSelections.delete(selection));
};

/** Waits for every selection and import, and resolves to whether the draft's were all stored. */
export const waitForPhotoImports = async (draftId) => {
  await Promise.allSettled([...pendingSelections]);
  await queueTail;
  return listPhotoImports(draftId).length === 0;
};

/** Discards a draft and its failed imports, which the same record's next draft would inherit. */
export const discardDraftAndImports = async (drafts, draftId) => {
  await waitForPhotoImports(draftId);
  await drafts.discardDraft(draftId);
  listPhotoImports(draftId).forEach(({ id }) => removePhotoImport(id));
};
