import useLocalQuery from './useLocalQuery';

/**
 * Returns the photo that a re-inspection's next shot should repeat, or null. Each of the draft's
 * `photoCount` photos advances to the finding's next one.
 */
const useEarlierPhoto = (draftId, photoCount) => {
  const { data: photos = [] } = useLocalQuery(
    async ({ drafts, findings }) => {
      const previousEvidenceId = (await drafts.getDraft(draftId))?.fields.previousEvidenceId;
      return previousEvidenceId ? findings.listLatestPhotos(previousEvidenceId) : [];
    },
    [draftId],
  );

  return photos[photoCount] ?? photos.at(-1) ?? null;
};

export default useEarlierPhoto;
