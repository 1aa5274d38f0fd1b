import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useSession from '../../hooks/useSession';
import { colors, spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';
import { joinDetails } from '../../utils/formatList';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import SyncBadge from '../SyncBadge';

const CORRECTABLE_ERROR_CODES = ['validation_failed', 'limit_exceeded'];

const REMEDY_BUTTON_PROPS = {
  resume: { icon: 'create-outline' },
  correct: { icon: 'create-outline' },
  retry: { icon: 'refresh' },
  move: { icon: 'arrow-redo-outline' },
  share: { icon: 'share-outline' },
  discard: { icon: 'trash-outline', variant: 'dangerText' },
};

const listRemedies = ({ entity, syncState, errorCode, canMove }, isInSelectedOrganization) => {
  const isFailed = syncState === 'error';
  const isCorrectable = isInSelectedOrganization && CORRECTABLE_ERROR_CODES.includes(errorCode);
  return [
    entity === 'draft' && isInSelectedOrganization && 'resume',
    isFailed && (isCorrectable ? 'correct' : 'retry'),
    isFailed && canMove && errorCode !== 'membership_required' && 'move',
    isFailed && entity === 'evidence' && 'share',
    (isFailed || entity === 'draft') && 'discard',
  ].filter(Boolean);
};

/** An item of `unsent.listUnsent()`. `onRemedy` receives a key of REMEDY_BUTTON_PROPS and the item. */
const UnsentItemCard = ({ item, onRemedy }) => {
  const { t } = useTranslation('menu');
  const { orgId, organizations } = useSession();
  const isInSelectedOrganization = item.orgId === orgId;
  const otherOrganization = organizations.find(({ id }) => id === item.orgId && id !== orgId);
  const remedies = listRemedies(item, isInSelectedOrganization);
  const title = item.title || t('sync.untitled');

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <AppText variant="meta" color={colors.textSecondary} numberOfLines={2}>
          {joinDetails([
            t(`sync.entities.${item.entity}`),
            item.parentTitle,
            otherOrganization?.name,
          ])}
        </AppText>
        <AppText variant="title">{title}</AppText>
        <View style={styles.status}>
          <SyncBadge syncState={item.syncState} />
          {item.photoCount > 0 && (
            <AppText variant="meta" color={colors.textSecondary}>
              {t('sync.photosSent', { sentCount: item.uploadedPhotoCount, count: item.photoCount })}
            </AppText>
          )}
        </View>
        {item.syncState === 'error' && (
          <AppText color={colors.danger}>{getErrorText({ code: item.errorCode })}</AppText>
        )}
      </View>
      {remedies.length > 0 && (
        <ButtonRow style={styles.remedies}>
          {remedies.map((remedy) => (
            <Button
              key={remedy}
              isCompact
              variant="tonal"
              label={t(`sync.remedies.${remedy}`)}
              accessibilityHint={title}
              onPress={() => onRemedy(remedy, item)}
              style={styles.remedy}
              {...REMEDY_BUTTON_PROPS[remedy]}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  summary: { gap: spacing.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  remedies: { gap: spacing.sm },
  remedy: { minWidth: '48%' },
});

export default UnsentItemCard;
