import { colors } from '../theme';
import Icon from './Icon';
import Row from './Row';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
};

/** A Row for one option. `role` is "checkbox" or "radio". */
const CheckRow = ({ isChecked, role = 'checkbox', ...rowProps }) => (
  <Row
    role={role}
    aria-checked={isChecked}
    right={
      <Icon
        name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
        size={24}
        color={isChecked ? colors.primary : colors.outline}
      />
    }
    {...rowProps}
  />
);

export default CheckRow;
