import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import useIsMapAvailable from '../../hooks/useIsMapAvailable';
import useIsOnline from '../../hooks/useIsOnline';
import { isApproximate } from '../../services/capture/locationFix';
import { colors } from '../../theme';
import { formatShortDateTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatList';
import { formatAccuracy, formatCoordinates } from '../../utils/formatLocation';
import AppText from '../AppText';
import Notice from './Notice';

/** The record's position and capture time, and the remedies when it has none or a poor one. */
const LocationChip = ({ fields, isNew, location, onDropPin }) => {
  const { t } = useTranslation('evidence');
  const { systemSettings } = useAdapters();
  const isOnline = useIsOnline();
  const isMapAvailable = useIsMapAvailable();
  const { locationSource, accuracyM, capturedAt } = fields;

  const noticeProps = {
    icon: 'location',
    title: joinDetails([
      formatCoordinates(fields),
      accuracyM !== null && formatAccuracy(accuracyM),
    ]),
    detail: formatShortDateTime(capturedAt),
  };
  const pinAction = isMapAvailable && {
    icon: 'pin',
    label: t(locationSource === 'manual' ? 'location.movePin' : 'location.dropPin'),
    onPress: onDropPin,
  };
  const searchAction = isNew &&
    !location.isSearching &&
    !location.isDenied && {
      icon: 'locate',
      label: t('location.searchAgain'),
      onPress: location.searchAgain,
    };
  const settingsAction = location.isDenied && {
    icon: 'settings-outline',
    label: t('permissions.openSettings'),
    onPress: () => systemSettings.openSettings(),
  };

  if (locationSource === 'manual') {
    return (
      <Notice {...noticeProps} tone="info" message={t('location.manual')} actions={[pinAction]} />
    );
  }
  if (fields.isLocationMocked) {
    const message = t(isNew ? 'location.mockedAdvice' : 'location.mockedMessage');
    return (
      <Notice
        {...noticeProps}
        tone="danger"
        icon="warning"
        message={message}
        actions={[searchAction]}
      />
    );
  }
  if (locationSource === 'gps' && isApproximate(fields)) {
    const message = t(isNew ? 'location.approximate' : 'detail.approximate');
    return <Notice {...noticeProps} tone="warning" message={message} actions={[searchAction]} />;
  }
  if (locationSource === 'gps') return <Notice {...noticeProps} tone="success" />;
  if (location.isSearching) {
    return <Notice {...noticeProps} tone="neutral" icon="locate" title={t('location.searching')} />;
  }
  return (
    <Notice
      {...noticeProps}
      tone="warning"
      icon="location-outline"
      message={t(location.isDenied ? 'permissions.location.message' : 'location.notFound')}
      actions={[pinAction, searchAction, settingsAction]}
    >
      {!isOnline && <AppText color={colors.warning}>{t('location.pinWhenOnline')}</AppText>}
    </Notice>
  );
};

export default LocationChip;
