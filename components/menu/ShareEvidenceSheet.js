import { useTranslation } from 'react-i18next';

import useEvidenceSharing from '../../hooks/useEvidenceSharing';
import { colors } from '../../theme';
import FormError from '../account/FormError';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Icon from '../Icon';
import PhotoThumbnail from '../PhotoThumbnail';
import Row from '../Row';
import SheetRows from '../SheetRows';

/** Shares a refused record's text and photos. The system share sheet takes one file at a time. */
const ShareEvidenceSheet = ({ item, onClose }) => {
  const { t } = useTranslation('menu');
  const { isLoading, photos, shareText, sharePhoto, errorText } = useEvidenceSharing(item.id);
  const shareIcon = <Icon name="share-outline" color={colors.primary} />;

  return (
    <BottomSheet isVisible={!isLoading} title={t('sync.share.title')} onClose={onClose}>
      <AppText color={colors.textOnTint}>{t('sync.share.message')}</AppText>
      <FormError message={errorText} />
      <SheetRows>
        <Row
          icon="document-text-outline"
          label={t('sync.share.text')}
          right={shareIcon}
          onPress={shareText}
        />
        {photos.map((photo, index) => (
          <Row
            key={photo.id}
            left={<PhotoThumbnail photo={photo} size={36} />}
            label={t('sync.share.photo', { number: index + 1 })}
            description={photo.caption}
            right={shareIcon}
            onPress={() => sharePhoto(photo)}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
};

export default ShareEvidenceSheet;
