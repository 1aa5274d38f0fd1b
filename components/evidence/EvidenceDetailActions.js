import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import useLayoutSpace from '../../hooks/useLayoutSpace';
import { spacing } from '../../theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconButton from '../IconButton';

/** Below this window width, two buttons fit on one row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

/** The main actions between previous and next. Each handler of one is null unless it is allowed. */
const EvidenceDetailActions = ({ evidence, onMarkUp, onEdit, onRestore, onSelectEvidence }) => {
  const { t } = useTranslation('evidence');
  const { width } = useWindowDimensions();
  const { isVeryNarrow } = useLayoutSpace();
  const hasMainAction = Boolean(onEdit || onRestore);
  const showsIcons = !onMarkUp || (width >= MIN_WIDTH_FOR_ICONS && !evidence.hasDraft);

  const renderStepButton = (direction, icon, targetId) => {
    const props = { icon, isDisabled: !targetId, onPress: () => onSelectEvidence(targetId) };
    const accessibleName = t(`detail.${direction}Label`);
    return hasMainAction ? (
      <IconButton {...props} variant="tonal" label={accessibleName} />
    ) : (
      <Button
        {...props}
        icon={!isVeryNarrow && icon}
        variant="secondary"
        isIconTrailing={direction === 'next'}
        label={t(`detail.${direction}`)}
        aria-label={accessibleName}
      />
    );
  };

  return (
    <View style={styles.row}>
      {renderStepButton('previous', 'chevron-back', evidence.previousId)}
      {hasMainAction && (
        <ButtonRow style={styles.mainActions}>
          {onMarkUp && (
            <Button
              variant="secondary"
              icon={showsIcons && 'brush-outline'}
              label={t('markup:title')}
              onPress={onMarkUp}
            />
          )}
          {onEdit && (
            <Button
              icon={showsIcons && 'create-outline'}
              label={t(evidence.hasDraft ? 'detail.continueEditing' : 'common:actions.edit')}
              onPress={onEdit}
            />
          )}
          {onRestore && (
            <Button icon="arrow-undo" label={t('detail.restore')} onPress={onRestore} />
          )}
        </ButtonRow>
      )}
      {renderStepButton('next', 'chevron-forward', evidence.nextId)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainActions: { flex: 1, gap: spacing.sm },
});

export default EvidenceDetailActions;
