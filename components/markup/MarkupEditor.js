import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useAdapters from '../../hooks/useAdapters';
import useAsyncAction from '../../hooks/useAsyncAction';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useMarkupEditor from '../../hooks/useMarkupEditor';
import usePhotoUri from '../../hooks/usePhotoUri';
import { RecordError } from '../../services/records/RecordError';
import { colors, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import CameraPill from '../evidence/CameraPill';
import PhotoPlaceholder from '../evidence/PhotoPlaceholder';
import IconButton from '../IconButton';
import ColorPicker from './ColorPicker';
import MarkupCanvas from './MarkupCanvas';
import MarkupTextSheet from './MarkupTextSheet';
import ToolPicker from './ToolPicker';

const selectHintKey = ({ isFull, tool, shapes }) => {
  if (isFull) return 'full';
  return tool === 'select' && shapes.length === 0 ? 'nothingToSelect' : tool;
};

/** `onSave(shapes)` stores the markup; if it rejects, the editor stays open with the shapes. */
const MarkupEditor = ({ photo, onSave, onClose }) => {
  const { t } = useTranslation('markup');
  const insets = useSafeAreaInsets();
  const { haptics } = useAdapters();
  const uri = usePhotoUri(photo, 'original');
  const editor = useMarkupEditor(photo);
  const guard = useDiscardGuard(editor.hasChanges);
  const { selectedShape, textEntry } = editor;
  const hint = t(`hints.${selectHintKey(editor)}`);

  const saving = useAsyncAction(async () => {
    if (editor.hasChanges) {
      await onSave(editor.shapes);
      haptics.playSuccess();
    }
    guard.allowRemoval();
    onClose();
  });

  const errorText = saving.error instanceof RecordError ? saving.errorText : t('saveFailed');

  const selectionActions = selectedShape && (
    <>
      {selectedShape.type === 'text' && (
        <CameraPill icon="create-outline" label={t('editText')} onPress={() => editor.editText()} />
      )}
      <CameraPill
        icon="trash-outline"
        label={t('common:actions.delete')}
        onPress={editor.deleteSelection}
      />
    </>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.topBar}>
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          color={colors.onDark}
          onPress={onClose}
        />
        <AppText
          variant="title"
          role="heading"
          color={colors.onDark}
          numberOfLines={1}
          style={styles.title}
        >
          {t('title')}
        </AppText>
        <View style={editor.undoStack.length === 0 && styles.disabled}>
          <CameraPill
            icon="arrow-undo"
            label={t('undo')}
            disabled={editor.undoStack.length === 0}
            onPress={editor.undoChange}
          />
        </View>
      </View>
      {saving.error ? <Banner isFullWidth tone="danger" message={errorText} /> : null}
      {uri ? (
        <>
          <MarkupCanvas uri={uri} editor={editor} hint={hint} />
          <View style={styles.controls}>
            <View style={styles.contextRow}>
              {selectionActions ?? (
                <AppText
                  aria-live="polite"
                  align="center"
                  color={editor.isFull ? colors.warningOnDark : colors.divider}
                  maxFontSizeMultiplier={1.2}
                  style={styles.hint}
                >
                  {hint}
                </AppText>
              )}
            </View>
            <ToolPicker value={editor.tool} onChange={editor.selectTool} />
            <View style={styles.bottomRow}>
              <ColorPicker
                value={selectedShape?.color ?? editor.color}
                onChange={editor.selectColor}
              />
              <Button
                label={t('common:actions.save')}
                isLoading={saving.isRunning}
                onPress={saving.run}
                style={styles.mainAction}
              />
            </View>
          </View>
        </>
      ) : (
        <View style={styles.placeholder}>
          <PhotoPlaceholder photo={photo} />
        </View>
      )}
      {textEntry && (
        <MarkupTextSheet
          initialText={textEntry.shape.text}
          onSubmit={editor.submitText}
          onCancel={editor.cancelText}
        />
      )}
      <ConfirmSheet {...guard.sheetProps} message={t('discardMessage')} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark },
  topBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  title: { flex: 1 },
  disabled: { opacity: 0.5 },
  placeholder: { flex: 1, justifyContent: 'center' },
  controls: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
  // The height is the same for the hint and the buttons, so that selecting does not resize the photo.
  contextRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  hint: { flex: 1 },
  bottomRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainAction: { flexGrow: 2, minWidth: 96 },
});

export default MarkupEditor;
