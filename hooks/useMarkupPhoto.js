import { useState } from 'react';

import { cleanMarkup } from '../services/records/markupValidation';
import { requireFound } from '../services/records/RecordError';
import useLocalQuery from './useLocalQuery';
import useWorkspace from './useWorkspace';

/**
 * Loads a photo of the draft `draftId` or of the saved record `evidenceId`, and saves its markup.
 * `photo` keeps its first value, so that a sync cannot replace or hide the version being edited.
 */
const useMarkupPhoto = ({ photoId, draftId, evidenceId }) => {
  const { drafts, evidence, photos } = useWorkspace();
  const [photo, setPhoto] = useState(null);
  const query = useLocalQuery(async () => {
    const owner = await (draftId ? drafts.getDraft(draftId) : evidence.getEvidence(evidenceId));
    return owner?.photos.find(({ id }) => id === photoId) ?? null;
  }, [photoId, draftId, evidenceId]);

  if (!photo && query.data) setPhoto(query.data);

  const saveMarkup = async (shapes) => {
    const markup = cleanMarkup(shapes);
    if (draftId) {
      requireFound(await drafts.updatePhoto(draftId, photoId, { markup }), 'draft', draftId);
    } else {
      await photos.updatePhotoMarkup(photoId, markup, photo.version);
    }
  };

  return { query, photo, saveMarkup };
};

export default useMarkupPhoto;
