import { useTranslation } from 'react-i18next';

import { sizes } from '../../theme';
import Button from '../Button';
import IconButton from '../IconButton';

/** The main action between previous and next. `onEdit` and `onRestore` are null unless allowed. */
const EvidenceDetailActions = ({ evidence, onEdit, onRestore, onSelectEvidence }) => {
  const { t } = useTranslation('evidence');
  const hasMainAction = Boolean(onEdit || onRestore);

  const renderStepButton = (direction, icon, targetId) => {
    const props = { icon, isDisabled: !targetId, onPress: () => onSelectEvidence(targetId) };
    const accessibleName = t(`detail.${direction}Label`);
    return hasMainAction ? (
      <IconButton {...props} variant="tonal" size={sizes.mainAction} label={accessibleName} />
    ) : (
      <Button
        {...props}
        variant="secondary"
        label={t(`detail.${direction}`)}
        aria-label={accessibleName}
      />
    );
  };

  return (
    <>
      {renderStepButton('previous', 'chevron-back', evidence.previousId)}
      {onEdit && (
        <Button
          icon="create-outline"
          label={t(evidence.hasDraft ? 'detail.continueEditing' : 'common:actions.edit')}
          onPress={onEdit}
        />
      )}
      {onRestore && <Button icon="arrow-undo" label={t('detail.restore')} onPress={onRestore} />}
      {renderStepButton('next', 'chevron-forward', evidence.nextId)}
    </>
  );
};

export default EvidenceDetailActions;
