import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../theme';
import AppText, { PinnedTextContext } from './AppText';
import Banner from './Banner';
import ButtonRow from './ButtonRow';
import Icon from './Icon';
import IconButton from './IconButton';

/**
 * A modal sheet whose `children` scroll between a fixed title and fixed `actions` (Buttons).
 * `errorText` is fixed above the actions, and `right` replaces the close button. iOS presents one
 * Modal at a time, so a flow of several steps changes the props of one sheet.
 */
const BottomSheet = ({
  isVisible,
  title,
  icon,
  right,
  errorText,
  actions,
  onShow,
  onClose,
  children,
}) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.header}>
            {icon && <Icon name={icon} size={22} color={colors.primary} />}
            <AppText
              variant="header"
              role="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            {right ?? (
              <IconButton
                icon="close"
                label={t('actions.close')}
                color={colors.textSecondary}
                onPress={onClose}
                style={styles.closeTarget}
              />
            )}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <PinnedTextContext value={false}>{children}</PinnedTextContext>
          </ScrollView>
          <PinnedTextContext value>
            {errorText ? <Banner tone="danger" message={errorText} style={styles.error} /> : null}
            {actions ? <ButtonRow style={styles.actions}>{actions}</ButtonRow> : null}
          </PinnedTextContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1, paddingVertical: spacing.md },
  closeTarget: { marginRight: -spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  error: { marginTop: spacing.xs, marginHorizontal: spacing.gutter },
  actions: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});

export default BottomSheet;
