import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatList';
import { formatAccuracy, formatCoordinates } from '../../utils/formatLocation';
import AppText from '../AppText';

/** When and where one photo was taken. */
const PhotoFacts = ({ photo, color }) => {
  const { t } = useTranslation('evidence');

  return (
    <AppText variant="meta" color={color}>
      {joinDetails([
        photo.captureSource === 'gallery' && t('photos.fromGallery'),
        formatDateTime(photo.takenAt),
        formatCoordinates(photo),
        photo.accuracyM !== null && formatAccuracy(photo.accuracyM),
        photo.isLocationMocked && t('location.mocked'),
      ])}
    </AppText>
  );
};

export default PhotoFacts;
