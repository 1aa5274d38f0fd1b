import { searchBestFix } from '../services/capture/locationFix';
import { createGallerySource, importPhoto } from '../services/capture/photoImport';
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

  /** With `refinesFix`, the photo receives each better fix of a search that starts now. */
  const addPhoto = (source, { refinesFix = false } = {}) => {
    let photoId = null;
    let bestFix = source.fix;
    const storeBestFix = () => {
      if (photoId && bestFix !== source.fix) {
        drafts.updatePhoto(draftId, photoId, bestFix).catch(reportError);
      }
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

    enqueuePhotoImport({ draftId, source }, async () => {
      try {
        photoId = await importPhoto({ adapters, drafts, reportError }, draftId, source);
      } catch (error) {
        reportError(error);
        throw error;
      }
      storeBestFix();
    });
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

  const dismissFailedImports = () => failedImports.forEach(({ id }) => removePhotoImport(id));

  const retryFailedImports = () => {
    dismissFailedImports();
    failedImports.forEach(({ source }) => addPhoto(source));
  };

  return {
    photos,
    pendingCount,
    failedImports,
    isFull: remainingCount <= 0,
    hasDraftContent: Boolean(draft?.hasContent) || pendingCount + failedImports.length > 0,
    galleryPermission,
    addPhoto,
    importFromGallery,
    retryFailedImports,
    dismissFailedImports,
  };
};

export default useDraftPhotos;
