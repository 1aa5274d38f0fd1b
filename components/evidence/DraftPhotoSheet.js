import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useAsyncAction from '../../hooks/useAsyncAction';
import usePhotoUri from '../../hooks/usePhotoUri';
import useWorkspace from '../../hooks/useWorkspace';
import { colors, radii, spacing } from '../../theme';
import { MAX_LENGTHS } from '../../utils/limits';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import MarkedUpImage from '../markup/MarkedUpImage';
import TextField from '../TextField';
import PhotoFacts from './PhotoFacts';

/** Captions, marks up or removes one photo of a draft. The caption is stored on each keystroke. */
const DraftPhotoSheet = ({ draftId, photo, title, onClose }) => {
  const { t } = useTranslation('evidence');
  const navigation = useNavigation();
  const { drafts } = useWorkspace();
  const uri = usePhotoUri(photo, 'original');
  const [caption, setCaption] = useState(photo.caption ?? '');
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removal = useAsyncAction(() => drafts.removePhoto(draftId, photo.id));

  const handleCaptionChange = (text) => {
    setCaption(text);
    drafts.updatePhoto(draftId, photo.id, { caption: text }).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  };

  const handleMarkUp = () => {
    onClose();
    navigation.navigate('Markup', { draftId, photoId: photo.id });
  };

  const preview = <MarkedUpImage photo={photo} uri={uri} alt={title} style={styles.preview} />;

  if (isConfirmingRemoval) {
    return (
      <BottomSheet
        isVisible
        title={t('photos.removeTitle')}
        errorText={removal.errorText}
        onClose={onClose}
        actions={
          <>
            <Button
              variant="secondary"
              label={t('common:actions.cancel')}
              onPress={() => setIsConfirmingRemoval(false)}
            />
            <Button variant="danger" label={t('photos.confirmRemove')} onPress={removal.run} />
          </>
        }
      >
        {preview}
        <AppText variant="bodyLarge" color={colors.textOnTint}>
          {t('photos.removeMessage')}
        </AppText>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      right={
        <Button
          isCompact
          variant="tonal"
          icon="brush-outline"
          label={t('markup:title')}
          onPress={handleMarkUp}
          style={styles.markupButton}
        />
      }
      onClose={onClose}
      actions={
        <>
          <Button
            variant="dangerText"
            icon="trash-outline"
            label={t('photos.remove')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
          <Button label={t('common:actions.done')} onPress={onClose} />
        </>
      }
    >
      <TextField
        label={t('fields.caption')}
        placeholder={t('photos.captionPlaceholder')}
        value={caption}
        error={hasWriteFailed ? t('editor.draftWriteFailed') : undefined}
        characterLimit={MAX_LENGTHS.caption}
        maxLength={MAX_LENGTHS.caption}
        returnKeyType="done"
        onChangeText={handleCaptionChange}
        onSubmitEditing={onClose}
      />
      {preview}
      <PhotoFacts photo={photo} color={colors.textSecondary} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  markupButton: { marginVertical: spacing.xs },
  preview: { aspectRatio: 4 / 3, borderRadius: radii.card, backgroundColor: colors.dark },
});

export default DraftPhotoSheet;
