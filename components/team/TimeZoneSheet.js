import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/formatList';
import { findTimeZone, searchTimeZones } from '../../utils/timeZones';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import CheckRow from '../CheckRow';
import SearchField from '../SearchField';
import SheetRows from '../SheetRows';

const MAX_RESULT_COUNT = 30;

/** Mount it only while open. Before a search it offers `value`, the device's zone and UTC. */
const TimeZoneSheet = ({ value, onChange, onClose }) => {
  const { t } = useTranslation('team');
  const { deviceInfo } = useAdapters();
  const [query, setQuery] = useState('');

  const selectedName = findTimeZone(value).name;
  const deviceZoneName = findTimeZone(deviceInfo.getTimeZone()).name;
  const hasQuery = query.trim() !== '';
  const zones = hasQuery
    ? searchTimeZones(query)
    : [...new Set([selectedName, deviceZoneName, 'UTC'])].map(findTimeZone);

  const handleSelect = (name) => {
    onClose();
    onChange(name);
  };

  return (
    <BottomSheet isVisible title={t('settings.timeZone')} onClose={onClose}>
      <SearchField
        label={t('settings.searchTimeZones')}
        placeholder={t('settings.timeZonePlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
      <SheetRows>
        {zones.slice(0, MAX_RESULT_COUNT).map(({ name, label, description }) => (
          <CheckRow
            key={name}
            role="radio"
            label={label}
            description={joinDetails([
              name === deviceZoneName && t('settings.deviceTimeZone'),
              description,
            ])}
            isChecked={name === selectedName}
            onPress={() => handleSelect(name)}
          />
        ))}
      </SheetRows>
      {zones.length === 0 && (
        <AppText color={colors.textSecondary}>{t('settings.noTimeZone')}</AppText>
      )}
      {zones.length > MAX_RESULT_COUNT && (
        <AppText color={colors.textSecondary}>{t('settings.moreTimeZones')}</AppText>
      )}
    </BottomSheet>
  );
};

export default TimeZoneSheet;
