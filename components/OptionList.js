import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../theme';
import { matchesSearch } from '../utils/search';
import AppText from './AppText';
import CheckRow from './CheckRow';
import SearchField from './SearchField';
import SheetRows from './SheetRows';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

/** The options of a picker sheet: `[{ value, label, description, icon, left, isDisabled }]`. */
const OptionList = ({ options, role, selectedValues, emptyMessage, onSelect }) => {
  const { t } = useTranslation('common');
  const [query, setQuery] = useState('');

  const visibleOptions = options.filter(({ label, description }) =>
    matchesSearch(query, [label, description]),
  );

  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <SearchField value={query} onChangeText={setQuery} />
      )}
      <SheetRows>
        {visibleOptions.map(({ value, ...rowProps }) => (
          <CheckRow
            key={String(value)}
            role={role}
            isChecked={selectedValues.includes(value)}
            onPress={() => onSelect(value)}
            {...rowProps}
          />
        ))}
      </SheetRows>
      {visibleOptions.length === 0 && (
        <AppText color={colors.textSecondary}>{query ? t('picker.noMatch') : emptyMessage}</AppText>
      )}
    </>
  );
};

export default OptionList;
