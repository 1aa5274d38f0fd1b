import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import usePermissions from '../../hooks/usePermissions';
import { colors, pressedStyle, shadows, sizes, spacing } from '../../theme';
import { joinDetails } from '../../utils/formatList';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';

const RecentEventCard = ({ event }) => {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { isAllowed } = usePermissions();

  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        style={({ pressed }) => [styles.texts, pressed && pressedStyle]}
      >
        <AppText variant="metaStrong" color={colors.primary}>
          {t('recent.title')}
        </AppText>
        <AppText variant="title">{event.title}</AppText>
        <AppText variant="meta" color={colors.textSecondary} numberOfLines={2}>
          {joinDetails([
            event.project.name,
            t('events:recordCount', { count: event.evidenceCount }),
          ])}
        </AppText>
      </Pressable>
      {isAllowed('evidence.create', { event }) && (
        <IconButton
          variant="primary"
          icon="camera"
          size={sizes.mainAction}
          label={t('recent.takePhoto', { title: event.title })}
          onPress={() =>
            navigation.navigate('EvidenceEditor', { eventId: event.id, startsWithCamera: true })
          }
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    ...shadows.raised,
  },
  texts: { flex: 1, gap: 2 },
});

export default RecentEventCard;
