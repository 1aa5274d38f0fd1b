import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import useDictation from '../../hooks/useDictation';
import useDictationLanguage from '../../hooks/useDictationLanguage';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useDraftFields from '../../hooks/useDraftFields';
import useDraftLocation from '../../hooks/useDraftLocation';
import useDraftPhotos from '../../hooks/useDraftPhotos';
import useSaveDraft from '../../hooks/useSaveDraft';
import { appendTranscript } from '../../services/capture/dictation';
import { colors, spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';
import Banner from '../Banner';
import Button from '../Button';
import AssignmentFields from '../findings/AssignmentFields';
import EarlierRecordCard from '../findings/EarlierRecordCard';
import FindingStatusField from '../findings/FindingStatusField';
import FormScrollView from '../FormScrollView';
import Screen from '../Screen';
import DictationStatus from './DictationStatus';
import EvidenceFields from './EvidenceFields';
import FailedImportsNotice from './FailedImportsNotice';
import LeaveDraftSheet from './LeaveDraftSheet';
import LocationChip from './LocationChip';
import PermissionSheet from './PermissionSheet';
import PhotoStrip from './PhotoStrip';

/**
 * The editor for an opened `draft`. `denialCode` is why the server would now refuse the record, or
 * null; work in progress can still be saved on the device. `earlierRecord` is the record that a new
 * one re-inspects, with the `latestPhotos` for the camera's overlay, or null.
 */
const EvidenceForm = ({
  draft,
  header,
  categories,
  memberIds,
  earlierRecord,
  isSuperseded,
  denialCode,
  startsWithCamera,
  pickedCoordinate,
}) => {
  const { t } = useTranslation('evidence');
  const navigation = useNavigation();
  const [isEdited, setIsEdited] = useState(false);
  const [dictationFieldName, setDictationFieldName] = useState('description');
  const { fields, getFields, updateFields, hasWriteFailed } = useDraftFields(draft);
  const draftPhotos = useDraftPhotos(draft.id);
  const { photos } = draftPhotos;
  const location = useDraftLocation({ draft, fields, updateFields, photos, pickedCoordinate });
  const saving = useSaveDraft({ draftId: draft.id, getFields });
  const language = useDictationLanguage();

  const handleChange = (changes) => {
    saving.clearError();
    setIsEdited(true);
    updateFields(changes);
  };

  const dictation = useDictation({
    languageTag: language.languageTag,
    onUtterance: (transcript) =>
      handleChange({
        [dictationFieldName]: appendTranscript(getFields()[dictationFieldName], transcript),
      }),
  });

  const guard = useDiscardGuard(
    isEdited || draftPhotos.hasDraftContent || Boolean(dictation.partialTranscript),
  );

  const cameraParams = { draftId: draft.id, earlierPhotos: earlierRecord?.latestPhotos };

  const handleOpenCamera = () => {
    Keyboard.dismiss();
    saving.clearError();
    navigation.navigate('Camera', cameraParams);
  };

  const handleMount = useEffectEvent(() => {
    draftPhotos.resumeImports(draft.rawPhotos);
    if (startsWithCamera) navigation.navigate('Camera', cameraParams);
  });
  useEffect(() => handleMount(), []);

  const saveAndLeave = (leaveScreen) => {
    dictation.finishListening();
    saving.save(() => {
      guard.allowRemoval();
      leaveScreen();
    });
  };

  const handleSaveAndClose = () => saveAndLeave(() => navigation.goBack());

  const handleSaveAndNext = () =>
    saveAndLeave(() =>
      navigation.replace('EvidenceEditor', {
        eventId: draft.eventId,
        category: fields.category,
        startsWithCamera,
      }),
    );

  const handleDropPin = () =>
    navigation.navigate('LocationPicker', {
      eventId: draft.eventId,
      initialCoordinate: fields.lat === null ? null : { lat: fields.lat, lng: fields.lng },
    });

  const statusField = (
    <FindingStatusField
      value={fields.status}
      isSuperseded={isSuperseded}
      onChange={(status) => handleChange({ status })}
    />
  );

  const actions = (
    <>
      <DictationStatus dictation={dictation} language={language} />
      {draft.isNew && !earlierRecord && !denialCode && (
        <Button
          variant="secondary"
          label={t('editor.saveAndNext')}
          onPress={handleSaveAndNext}
          style={styles.action}
        />
      )}
      <Button
        label={t('common:actions.save')}
        isLoading={saving.isSaving}
        onPress={handleSaveAndClose}
        style={[styles.action, styles.mainAction]}
      />
    </>
  );

  return (
    <Screen header={header} actions={actions} backgroundColor={colors.card}>
      {saving.errorText ? (
        <Banner isFullWidth tone="danger" title={t('editor.notSaved')} message={saving.errorText} />
      ) : (
        hasWriteFailed && (
          <Banner isFullWidth tone="danger" message={t('editor.draftWriteFailed')} />
        )
      )}
      <FormScrollView contentContainerStyle={styles.content}>
        {denialCode && (
          <Banner
            tone="warning"
            title={getErrorText(denialCode)}
            message={t('editor.heldOnPhone')}
          />
        )}
        {earlierRecord && <EarlierRecordCard record={earlierRecord} />}
        <PhotoStrip draftId={draft.id} draftPhotos={draftPhotos} onOpenCamera={handleOpenCamera} />
        <FailedImportsNotice draftPhotos={draftPhotos} onRemedy={saving.clearError} />
        {earlierRecord && statusField}
        <LocationChip
          fields={fields}
          isNew={draft.isNew}
          location={location}
          onDropPin={handleDropPin}
        />
        <EvidenceFields
          fields={fields}
          getFields={getFields}
          categories={categories}
          dictation={dictation}
          languageTag={language.languageTag}
          dictationFieldName={dictationFieldName}
          onDictationFieldChange={setDictationFieldName}
          onChange={handleChange}
        />
        {!earlierRecord && statusField}
        <AssignmentFields
          ownerId={fields.ownerId}
          dueDate={fields.dueDate}
          memberIds={memberIds}
          onChange={handleChange}
        />
      </FormScrollView>
      <PermissionSheet name="gallery" permission={draftPhotos.galleryPermission} />
      <PermissionSheet name="speech" permission={dictation.permission} />
      <LeaveDraftSheet
        draftId={draft.id}
        getFields={getFields}
        guard={guard}
        onBeforeLeave={dictation.finishListening}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  action: { minWidth: '40%' },
  // Its label is the shorter one, so it takes most of the free width.
  mainAction: { flexGrow: 5 },
});

export default EvidenceForm;
