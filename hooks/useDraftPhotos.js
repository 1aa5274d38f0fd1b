import { searchBestFix } from '../services/capture/locationFix';
import { convertRawPhoto, createGallerySource } from '../services/capture/photoImport';
import {
  enqueuePhotoImport,
  listPhotoImports,
  removePhotoImport,
  trackGallerySelection,
  usePhotoImportStore,
} from '../stores/photoImportStore';
import { MAX_PHOTOS_PER_RECORD } from '../utils/limits';
import { showErrorToast } from '../utils/toast';
import useAdapters from './useAdapters';
import useDevicePermission from './useDevicePermission';
import useLocalQuery from './useLocalQuery';
import useReportError from './useReportError';
import useWorkspace from './useWorkspace';

/** The stored, pending and failed photos of a draft, and the actions that add to them. */
const useDraftPhotos = (draftId) => {
  const adapters = useAdapters();
  const { drafts } = useWorkspace();
  const reportError = useReportError();
  const galleryPermission = useDevicePermission(adapters.gallery);
  const allImports = usePhotoImportStore((state) => state.imports);
  // The count is read with the draft, so that a photo stays pending until `photos` includes it.
  const { data } = useLocalQuery(
    async (workspace) => ({
      draft: await workspace.drafts.getDraft(draftId),
      pendingCount: listPhotoImports(draftId).filter(({ error }) => !error).length,
    }),
    [draftId, allImports],
  );

  const draft = data?.draft;
  const photos = draft?.photos ?? [];
  const imports = allImports.filter((entry) => entry.draftId === draftId);
  const failedImports = imports.filter(({ error }) => error);
  const pendingCount = Math.max(data?.pendingCount ?? 0, imports.length - failedImports.length);
  const remainingCount =
    MAX_PHOTOS_PER_RECORD - photos.length - pendingCount - failedImports.length;

  /** Stores `rawPhoto` at once, so that it survives the process, and queues its conversion. */
  const importRawPhoto = (rawPhoto, onConverted) => {
    const rawUriPromise = drafts.addRawPhoto(draftId, rawPhoto);
    // The queued task receives the same rejection.
    rawUriPromise.catch(() => {});

    enqueuePhotoImport({ draftId, source: rawPhoto }, async () => {
      try {
        const rawUri = await rawUriPromise;
        if (rawUri)
          await convertRawPhoto({ images: adapters.images, drafts }, draftId, rawPhoto, rawUri);
      } catch (error) {
        reportError(error);
        throw error;
      }
      onConverted?.();
    });
  };

  /** With `refinesFix`, the photo receives each better fix of a search that starts now. */
  const addPhoto = (source, { refinesFix = false } = {}) => {
    const id = adapters.crypto.createUuid();
    let bestFix = source.fix;
    // This changes nothing until the photo is converted, so it is repeated then.
    const storeBestFix = () => {
      if (bestFix !== source.fix) drafts.updatePhoto(draftId, id, bestFix).catch(reportError);
    };

    if (refinesFix) {
      searchBestFix(adapters.location, {
        initialFix: source.fix,
        onFix: (fix) => {
          bestFix = fix;
          storeBestFix();
        },
      });
    }
    importRawPhoto({ ...source, id }, storeBestFix);
  };

  /** Imports those of `rawPhotos` that an earlier process left unconverted. */
  const resumeImports = (rawPhotos) => {
    const queuedIds = listPhotoImports(draftId).map(({ source }) => source.id);
    rawPhotos
      .filter(({ id }) => !queuedIds.includes(id))
      .forEach((rawPhoto) => importRawPhoto(rawPhoto));
  };

  const selectGalleryPhotos = async () => {
    const images = await adapters.gallery.selectImages({ maxCount: remainingCount });
    images.forEach((image) => addPhoto(createGallerySource(image)));
    return images.length > 0;
  };

  /** Resolves to whether the user selected any photo. */
  const importFromGallery = async () => {
    if (!(await galleryPermission.requestPermission())) return false;
    try {
      return await trackGallerySelection(selectGalleryPhotos);
    } catch (error) {
      reportError(error);
      showErrorToast(error);
      return false;
    }
  };

  // The notice stays until the raw photo has left the draft, which cannot be saved before then.
  const dismissFailedImports = () =>
    failedImports.forEach(({ id, source }) =>
      drafts.removePhoto(draftId, source.id).then(
        () => removePhotoImport(id),
        (error) => {
          reportError(error);
          showErrorToast('storage_failed');
        },
      ),
    );

  const retryFailedImports = () =>
    failedImports.forEach(({ id, source }) => {
      removePhotoImport(id);
      importRawPhoto(source);
    });

  return {
    photos,
    pendingCount,
    failedImports,
    remainingCount,
    isFull: remainingCount <= 0,
    hasDraftContent: Boolean(draft?.hasContent) || pendingCount + failedImports.length > 0,
    galleryPermission,
    addPhoto,
    resumeImports,
    importFromGallery,
    retryFailedImports,
    dismissFailedImports,
  };
};

export default useDraftPhotos;
