import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import useAsyncAction from '../../hooks/useAsyncAction';
import useIsOnline from '../../hooks/useIsOnline';
import { colors } from '../../theme';
import Banner from '../Banner';
import ErrorState from '../ErrorState';
import FormScrollView from '../FormScrollView';
import OfflineBanner from '../OfflineBanner';
import SkeletonList from '../SkeletonList';

/** Shows `renderData(data)` of a `useServerResource`, with pull to refresh and its states. */
const ResourceView = ({ resource, renderData }) => {
  const { t } = useTranslation('menu');
  const isOnline = useIsOnline();
  const refresh = useAsyncAction(resource.reload);

  if (resource.isLoading) return <SkeletonList hasThumbnail={false} />;
  if (!resource.data) return <ErrorState message={resource.errorText} onRetry={resource.reload} />;

  return (
    <>
      <OfflineBanner message={t('offline')} />
      {isOnline && resource.error && (
        <Banner
          isFullWidth
          tone="warning"
          message={t('outdated')}
          actionLabel={t('common:actions.retry')}
          onAction={refresh.run}
        />
      )}
      <FormScrollView
        keyboardDismissMode="on-drag"
        refreshControl={
          <RefreshControl
            refreshing={refresh.isRunning}
            onRefresh={refresh.run}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        }
      >
        {renderData(resource.data)}
      </FormScrollView>
    </>
  );
};

export default ResourceView;
