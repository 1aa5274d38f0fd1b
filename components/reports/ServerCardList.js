import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NETWORK_ERROR } from '../../services/api/ApiError';
import { spacing } from '../../theme';
import Banner from '../Banner';
import CardList from '../CardList';
import ErrorState from '../ErrorState';

/**
 * A CardList of `items` from `resource` (from useServerResource). After a failed request it keeps
 * the cached items below a banner.
 */
const ServerCardList = ({ resource, items, header, offlineMessage, ...listProps }) => {
  const { t } = useTranslation('reports');
  const { error, errorText, reload } = resource;
  const isOffline = error?.code === NETWORK_ERROR;

  const banner = error && items && (
    <Banner
      tone="warning"
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      message={isOffline ? offlineMessage : errorText}
      actionLabel={t('common:actions.retry')}
      onAction={reload}
      style={styles.banner}
    />
  );

  return (
    <CardList
      query={{ error: resource.data || resource.isLoading ? null : error }}
      items={items}
      errorState={<ErrorState message={errorText} onRetry={reload} />}
      onRefresh={reload}
      header={
        <>
          {header}
          <View style={styles.notices}>{banner}</View>
        </>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  notices: { paddingTop: spacing.lg - spacing.md / 2, paddingHorizontal: spacing.gutter },
  banner: { marginVertical: spacing.md / 2 },
});

export default ServerCardList;
