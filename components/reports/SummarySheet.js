import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '../../utils/limits';
import { countCharacters } from '../../utils/text';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import TextField from '../TextField';

const SummarySheet = ({ value, onChangeText, ...sheetProps }) => {
  const { t } = useTranslation('reports');

  return (
    <BottomSheet
      actions={<Button label={t('common:actions.done')} onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      <TextField
        multiline
        isOptional
        label={t('summary.label')}
        hint={t('summary.hint')}
        error={countCharacters(value) > MAX_LENGTHS.summary ? t('errors:fields.too_long') : null}
        characterLimit={MAX_LENGTHS.summary}
        value={value}
        onChangeText={onChangeText}
      />
    </BottomSheet>
  );
};

export default SummarySheet;
