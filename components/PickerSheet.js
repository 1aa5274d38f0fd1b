import BottomSheet from './BottomSheet';
import OptionList from './OptionList';

/** A single choice among `options` (see OptionList). Choosing closes the sheet. */
const PickerSheet = ({ options, value, emptyMessage, onChange, onClose, ...sheetProps }) => {
  const handleSelect = (selectedValue) => {
    onClose();
    onChange(selectedValue);
  };

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <OptionList
        role="radio"
        options={options}
        selectedValues={[value]}
        emptyMessage={emptyMessage}
        onSelect={handleSelect}
      />
    </BottomSheet>
  );
};

export default PickerSheet;
