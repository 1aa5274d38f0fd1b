import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../utils/formatDate';
import { joinDetails } from '../utils/formatList';
import { formatCoordinates } from '../utils/formatLocation';
import useAdapters from './useAdapters';
import useAsyncAction from './useAsyncAction';
import useLocalQuery from './useLocalQuery';
import useWorkspace from './useWorkspace';

/** Hands a record's text, and the photos that are on the device, to the system share sheet. */
const useEvidenceSharing = (evidenceId) => {
  const { t } = useTranslation();
  const { files, sharing } = useAdapters();
  const { directoryPath } = useWorkspace();
  const { data: evidence, isLoading } = useLocalQuery(
    (workspace) => workspace.evidence.getEvidence(evidenceId),
    [evidenceId],
  );

  const textSharing = useAsyncAction(async () => {
    const { title, category, severity, capturedAt, description } = evidence;
    const lines = [
      title,
      joinDetails([category, severity && t(`common:severity.${severity}`)]),
      joinDetails([formatDateTime(capturedAt), formatCoordinates(evidence)]),
      description,
    ];
    const path = `${directoryPath}/evidence.txt`;
    await files.writeBytes(path, new TextEncoder().encode(lines.filter(Boolean).join('\n')));
    await sharing.shareFile(path, { mimeType: 'text/plain', title });
  });

  const photoSharing = useAsyncAction(({ localPath }) =>
    sharing.shareFile(localPath, { mimeType: 'image/jpeg', title: evidence.title }),
  );

  return {
    isLoading,
    photos: evidence?.photos.filter(({ localPath }) => localPath) ?? [],
    shareText: textSharing.run,
    sharePhoto: photoSharing.run,
    errorText: textSharing.errorText ?? photoSharing.errorText,
  };
};

export default useEvidenceSharing;
