import { useTranslation } from 'react-i18next';

import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Field from '../Field';

/** Selecting the current category clears it. A `value` no longer in `categories` is still shown. */
const CategoryField = ({ categories, value, onChange }) => {
  const { t } = useTranslation('evidence');
  const options = value && !categories.includes(value) ? [value, ...categories] : categories;

  if (options.length === 0) return null;

  return (
    <Field label={t('fields.category')}>
      <ChipRow role="radiogroup" aria-label={t('fields.category')}>
        {options.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={category}
            isSelected={category === value}
            onPress={() => onChange(category === value ? null : category)}
          />
        ))}
      </ChipRow>
    </Field>
  );
};

export default CategoryField;
