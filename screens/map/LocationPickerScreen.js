import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import PickerMap from '../../components/map/PickerMap';
import PendingScreen from '../../components/PendingScreen';
import Screen from '../../components/Screen';
import useIsMapAvailable from '../../hooks/useIsMapAvailable';
import usePickerRegion from '../../hooks/usePickerRegion';
import { formatCoordinates } from '../../utils/formatLocation';

// About 5 km: in a wider view, a fingertip covers hundreds of metres.
const MAX_LATITUDE_DELTA = 0.05;

/** Params: `{ eventId, initialCoordinate }`. Returns `pickedCoordinate` to the EvidenceEditor. */
const LocationPickerScreen = ({ navigation, route }) => {
  const { t } = useTranslation('map');
  const isMapAvailable = useIsMapAvailable();
  const query = usePickerRegion(route.params);
  const [movedRegion, setMovedRegion] = useState(null);

  const region = movedRegion ?? query.data;
  const header = <Header title={t('picker.title')} onClose={navigation.goBack} />;

  if (!isMapAvailable) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('offline')}
          message={t('picker.offlineMessage')}
        />
      </Screen>
    );
  }
  if (!region) return <PendingScreen isForm query={query} title={t('picker.title')} />;

  const pickedCoordinate = { lat: region.latitude, lng: region.longitude };
  const isPrecise = region.latitudeDelta <= MAX_LATITUDE_DELTA;

  return (
    <Screen
      header={header}
      actionNote={isPrecise ? formatCoordinates(pickedCoordinate) : t('picker.zoomNote')}
      actions={
        <Button
          icon="location"
          label={t('picker.confirm')}
          isDisabled={!isPrecise}
          onPress={() => navigation.popTo('EvidenceEditor', { pickedCoordinate }, { merge: true })}
        />
      }
    >
      <Banner isFullWidth tone="primary" icon="move" message={t('picker.instruction')} />
      <PickerMap region={region} onRegionChange={setMovedRegion} />
    </Screen>
  );
};

export default LocationPickerScreen;
