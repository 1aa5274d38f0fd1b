import { useTranslation } from 'react-i18next';

import { toggleValue } from '../utils/toggleValue';
import BottomSheet from './BottomSheet';
import Button from './Button';
import OptionList from './OptionList';

/** A multiple choice among `options` (see OptionList). Each tap calls `onChange(values)`. */
const MultiPickerSheet = ({ options, values, emptyMessage, onChange, onClose, ...sheetProps }) => {
  const { t } = useTranslation('common');

  const handleSelect = (value) => onChange(toggleValue(values, value));

  return (
    <BottomSheet
      onClose={onClose}
      actions={<Button label={t('actions.done')} onPress={onClose} />}
      {...sheetProps}
    >
      <OptionList
        role="checkbox"
        options={options}
        selectedValues={values}
        emptyMessage={emptyMessage}
        onSelect={handleSelect}
      />
    </BottomSheet>
  );
};

export default MultiPickerSheet;
