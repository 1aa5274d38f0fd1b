import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../services/api/ApiError';
import { MAX_LOGO_BYTES } from '../utils/limits';
import useAdapters from './useAdapters';
import useApi from './useApi';
import useAsyncAction from './useAsyncAction';
import useLogoUri from './useLogoUri';
import useReportError from './useReportError';
import useSession from './useSession';
import useWorkspace from './useWorkspace';

// These are uploaded unmodified, which keeps transparency. Other types, such as HEIC, become JPEG.
const ACCEPTED_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp'];
const MAX_CONVERTED_EDGE_PX = 1024;

/** The logo in the form of `template` (undefined for a new one). `saveLogo` sends the change. */
const useLogoSelection = (template) => {
  const { t } = useTranslation('reports');
  const api = useApi();
  const { orgId } = useSession();
  const { crypto, files, gallery, images } = useAdapters();
  const reportError = useReportError();
  const selectionDirectoryPath = `${useWorkspace().directoryPath}/logos/selected`;
  const savedUri = useLogoUri(template);
  // Undefined while unchanged, null once removed, otherwise `{ path, uri, mimeType }`.
  const [selection, setSelection] = useState(undefined);
  const [error, setError] = useState(null);

  useEffect(
    () => () => {
      files.deleteDirectory(selectionDirectoryPath).catch(reportError);
    },
    [files, reportError, selectionDirectoryPath],
  );

  const prepareImage = async (image) => {
    if (!ACCEPTED_MIME_TYPES.includes(image.mimeType)) {
      const { uri } = await images.convertToJpeg(image.uri, MAX_CONVERTED_EDGE_PX);
      return { uri, mimeType: 'image/jpeg' };
    }
    if (image.byteSize > MAX_LOGO_BYTES) {
      const message = `logo byteSize ${image.byteSize} exceeds MAX_LOGO_BYTES ${MAX_LOGO_BYTES}`;
      throw new ApiError({ code: 'payload_too_large', message });
    }
    return image;
  };

  const changeSelection = (nextSelection) => {
    setError(null);
    setSelection(nextSelection);
  };

  const selectImage = async () => {
    const [image] = await gallery.selectImages({ maxCount: 1 });
    if (!image) return;
    const { uri, mimeType } = await prepareImage(image);
    const path = `${selectionDirectoryPath}/${crypto.createUuid()}.${mimeType.split('/')[1]}`;
    await files.importFile(uri, path);
    changeSelection({ path, mimeType, uri: await files.getUri(path) });
  };
  const selectAction = useAsyncAction(selectImage, { onError: setError });

  const saveLogo = async (templateId) => {
    if (selection === null) await api.templates.deleteLogo(orgId, templateId);
    if (!selection) return;
    setError(null);
    const uploadPart = await files.createUploadPart(selection.path, selection.mimeType);
    await api.templates.uploadLogo(orgId, templateId, uploadPart).catch((uploadError) => {
      setError(uploadError);
      throw uploadError;
    });
  };

  const isChanged = selection !== undefined;
  return {
    isChanged,
    hasLogo: isChanged ? selection !== null : Boolean(template?.hasLogo),
    uri: isChanged ? selection?.uri : savedUri,
    errorText: error && t([`logoErrors.${error.code}`, 'logoErrors.unknown']),
    isSelecting: selectAction.isRunning,
    selectLogo: selectAction.run,
    removeLogo: () => changeSelection(null),
    saveLogo,
  };
};

export default useLogoSelection;
