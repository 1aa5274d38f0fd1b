import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import { formatCalendarDate, formatDateTime } from '../../utils/formatDate';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import RowGroup from '../RowGroup';

const renderAcceptance = ({ userId, displayName, acceptedAt }) => (
  <Row
    key={userId}
    accessible
    left={<Avatar name={displayName} />}
    label={displayName}
    description={acceptedAt && formatDateTime(acceptedAt)}
    right={
      <Icon
        name={acceptedAt ? 'checkmark-circle' : 'time-outline'}
        color={acceptedAt ? colors.success : colors.warningSolid}
      />
    }
  />
);

/** The current `terms`, and the members who have and have not accepted them. */
const AcceptanceList = ({ terms, acceptances }) => {
  const { t } = useTranslation('team');
  const navigation = useNavigation();

  const accepted = acceptances.filter(({ acceptedAt }) => acceptedAt);
  const pending = acceptances.filter(({ acceptedAt }) => !acceptedAt);
  const progressText = t('terms.progress', {
    acceptedCount: accepted.length,
    count: acceptances.length,
  });

  return (
    <>
      <Card style={styles.card}>
        <AppText variant="displaySmall" role="heading">
          {t('account:terms.version', { version: terms.version })}
        </AppText>
        <AppText color={colors.textSecondary}>
          {terms.orgId
            ? t('account:terms.published', { date: formatCalendarDate(terms.publishedAt) })
            : t('terms.standard')}
        </AppText>
        <ProgressBar
          progress={accepted.length / acceptances.length}
          label={progressText}
          style={styles.separated}
        />
        <AppText variant="label">{progressText}</AppText>
        <Button
          isCompact
          variant="tonal"
          icon="document-text-outline"
          label={t('terms.read')}
          onPress={() => navigation.navigate('Terms')}
          style={styles.separated}
        />
      </Card>
      {pending.length > 0 && (
        <RowGroup title={t('terms.pending')} footer={t('terms.pendingHint')}>
          {pending.map(renderAcceptance)}
        </RowGroup>
      )}
      {accepted.length > 0 && (
        <RowGroup title={t('terms.accepted')}>{accepted.map(renderAcceptance)}</RowGroup>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  separated: { marginTop: spacing.sm },
});

export default AcceptanceList;
