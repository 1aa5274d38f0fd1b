import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useSuggestion from '../../hooks/useSuggestion';
import { NETWORK_ERROR } from '../../services/api/ApiError';
import { colors, spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';
import AppText from '../AppText';
import Banner from '../Banner';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import IconLabel from '../IconLabel';
import Skeleton from '../Skeleton';
import TextComparison from './TextComparison';

const PERMANENT_ERROR_CODES = ['quota_exceeded', 'unsupported_language'];

/** Requests a suggestion for `text` when mounted. Only `onAccept(suggestion)` changes anything. */
const SuggestionSheet = ({ text, languageTag, onAccept, onClose }) => {
  const { t } = useTranslation('evidence');
  const { result, error, retry } = useSuggestion({ text, languageTag });

  const remainingLabel = result ? (
    <AppText variant="meta" color={colors.textSecondary} align="right" style={styles.remaining}>
      {t('suggestion.remaining', { count: result.remainingCount })}
    </AppText>
  ) : undefined;

  const renderSheet = ({ content, actions }) => (
    <BottomSheet
      isVisible
      icon="sparkles"
      title={t('suggestion.title')}
      right={remainingLabel}
      actions={actions}
      onClose={onClose}
    >
      {content}
    </BottomSheet>
  );
  const doneButton = <Button label={t('common:actions.done')} onPress={onClose} />;

  if (error) {
    const bannerProps =
      error.code === NETWORK_ERROR
        ? {
            icon: 'cloud-offline-outline',
            title: t('suggestion.offline'),
            message: t('suggestion.offlineMessage'),
          }
        : { message: getErrorText(error) };
    return renderSheet({
      content: <Banner tone="warning" {...bannerProps} />,
      actions: (
        <>
          {!PERMANENT_ERROR_CODES.includes(error.code) && (
            <Button variant="secondary" label={t('common:actions.retry')} onPress={retry} />
          )}
          {doneButton}
        </>
      ),
    });
  }

  if (!result) {
    return renderSheet({
      content: (
        <View role="progressbar" aria-label={t('suggestion.loading')} style={styles.skeletons}>
          <Skeleton height={120} style={styles.skeleton} />
          <Skeleton height={120} style={styles.skeleton} />
        </View>
      ),
      actions: <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />,
    });
  }

  if (!result.changed) {
    return renderSheet({
      content: (
        <Banner
          tone="success"
          title={t('suggestion.unchanged')}
          message={t('suggestion.unchangedMessage')}
        />
      ),
      actions: doneButton,
    });
  }

  return renderSheet({
    content: (
      <>
        <TextComparison
          before={text}
          after={result.suggestion}
          beforeLabel={t('suggestion.original')}
          afterLabel={t('suggestion.suggested')}
        />
        <IconLabel
          icon="shield-checkmark"
          label={t('suggestion.factsUnchanged')}
          variant="bodyMedium"
          color={colors.success}
        />
      </>
    ),
    actions: (
      <>
        <Button variant="secondary" label={t('suggestion.discard')} onPress={onClose} />
        <Button label={t('suggestion.accept')} onPress={() => onAccept(result.suggestion)} />
      </>
    ),
  });
};

const styles = StyleSheet.create({
  remaining: { maxWidth: '30%' },
  skeletons: { flexDirection: 'row', gap: spacing.sm },
  skeleton: { flex: 1 },
});

export default SuggestionSheet;
