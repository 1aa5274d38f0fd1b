import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import useSyncNow from '../hooks/useSyncNow';
import { colors, spacing } from '../theme';
import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';

const getItemKey = ({ id }) => id;

// FlashList would otherwise keep a record that is added at the top out of view.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/**
 * A virtualized list of local `items` that syncs when pulled. Below `header` it shows the error or
 * loading state of `query` (from useLocalQuery), or `emptyState`. `onRefresh` replaces the sync, and
 * `errorState` the default error.
 */
const CardList = ({
  query,
  items,
  renderCard,
  header,
  emptyState,
  errorState = <ErrorState onRetry={query.reload} />,
  onRefresh,
  spinnerColor = colors.primary,
  bottomInset = 0,
  ...listProps
}) => {
  const manualSync = useSyncNow();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handlePullToRefresh = async () => {
    setIsRefreshing(true);
    await (onRefresh ?? manualSync.run)();
    setIsRefreshing(false);
  };

  const renderPlaceholder = () => {
    if (query.error) return errorState;
    return items ? emptyState : <SkeletonList />;
  };

  return (
    <FlashList
      data={query.error ? [] : (items ?? [])}
      keyExtractor={getItemKey}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.md }]}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handlePullToRefresh}
          tintColor={spinnerColor}
          colors={[colors.primary]}
        />
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, backgroundColor: colors.page },
  item: { paddingVertical: spacing.md / 2, paddingHorizontal: spacing.gutter },
});

export default CardList;
