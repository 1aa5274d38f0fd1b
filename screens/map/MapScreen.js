import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import Hero from '../../components/Hero';
import EvidenceMap from '../../components/map/EvidenceMap';
import ScopeCard from '../../components/map/ScopeCard';
import ScopeSheet from '../../components/map/ScopeSheet';
import Screen from '../../components/Screen';
import SkeletonList from '../../components/SkeletonList';
import useMapScope from '../../hooks/useMapScope';
import useSession from '../../hooks/useSession';

const MapScreen = () => {
  const { t } = useTranslation('map');
  const { organization } = useSession();
  const { query, selectScope } = useMapScope();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const scope = query.data;

  const renderPlaceholder = () => {
    if (query.error) return <ErrorState onRetry={query.reload} />;
    if (!scope) return <SkeletonList />;
    return <EmptyState icon="map-outline" title={t('empty.title')} message={t('noProjects')} />;
  };

  if (query.error || !scope?.project) {
    return (
      <Screen header={<Hero eyebrow={organization?.name} title={t('title')} />}>
        {renderPlaceholder()}
      </Screen>
    );
  }

  return (
    <Screen>
      <EvidenceMap
        // A new scope starts with its own region and no selection.
        key={scope.event?.id ?? scope.project.id}
        projectId={scope.project.id}
        eventId={scope.event?.id}
        overlay={<ScopeCard {...scope} onPress={() => setIsSheetVisible(true)} />}
      />
      <ScopeSheet
        {...scope}
        isVisible={isSheetVisible}
        onChange={selectScope}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
};

export default MapScreen;
