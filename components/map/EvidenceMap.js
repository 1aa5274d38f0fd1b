import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useAdapters from '../../hooks/useAdapters';
import useIsMapAvailable from '../../hooks/useIsMapAvailable';
import useMapPins from '../../hooks/useMapPins';
import { shadows, spacing } from '../../theme';
import Badge from '../Badge';
import Banner from '../Banner';
import Button from '../Button';
import CardList from '../CardList';
import EmptyState from '../EmptyState';
import OfflineBanner from '../OfflineBanner';
import PinCard from './PinCard';
import PinMap from './PinMap';

/**
 * The located evidence of `eventId` or `projectId`: a map, or a list when the map is unavailable
 * or the user prefers one. `header` is above the map; `overlay` floats on it.
 */
const EvidenceMap = ({ projectId, eventId, header, overlay, bottomInset = 0 }) => {
  const { t } = useTranslation('map');
  const { map } = useAdapters();
  const isMapAvailable = useIsMapAvailable();
  const [prefersList, setPrefersList] = useState(false);
  const query = useMapPins({ projectId, eventId });

  const { pins, unlocatedCount } = query.data ?? {};
  const hasMap = isMapAvailable && pins?.length > 0;
  const unlocatedBadge = unlocatedCount > 0 && (
    <Badge
      icon="location-outline"
      label={t('unlocatedCount', { count: unlocatedCount })}
      style={styles.badge}
    />
  );

  if (hasMap && !prefersList) {
    return (
      <View style={[styles.frame, { paddingBottom: bottomInset }]}>
        {header}
        <PinMap pins={pins} onShowList={() => setPrefersList(true)}>
          {overlay}
          <View style={styles.notes}>{unlocatedBadge}</View>
        </PinMap>
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      {overlay}
      <CardList
        query={query}
        items={pins}
        renderCard={(pin) => <PinCard pin={pin} />}
        bottomInset={bottomInset}
        emptyState={
          <EmptyState icon="map-outline" title={t('empty.title')} message={t('empty.message')} />
        }
        header={
          <>
            {header}
            <View style={styles.notes}>
              {map.isConfigured ? (
                <OfflineBanner isFullWidth={false} message={t('offline')} />
              ) : (
                <Banner icon="map-outline" message={t('notConfigured')} />
              )}
              {hasMap && (
                <Button
                  isCompact
                  variant="tonal"
                  icon="map-outline"
                  label={t('showMap')}
                  onPress={() => setPrefersList(false)}
                />
              )}
              {unlocatedBadge}
            </View>
          </>
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  notes: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.md / 2,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  badge: { alignSelf: 'flex-start', ...shadows.card },
});

export default EvidenceMap;
