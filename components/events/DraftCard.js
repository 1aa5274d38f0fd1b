import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../theme';
import { createDraftParams } from '../../utils/draftParams';
import { formatShortDateTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatList';
import AppText from '../AppText';
import IconLabel from '../IconLabel';
import PhotoCard from '../PhotoCard';
import SyncBadge from '../SyncBadge';

/** An unfinished record; resumes it in the editor. */
const DraftCard = ({ draft }) => {
  const { t } = useTranslation('events');
  const navigation = useNavigation();

  const { title, description, category } = draft.fields;

  return (
    <PhotoCard
      photo={draft.photos[0] ?? null}
      icon="create-outline"
      style={styles.card}
      onPress={() => navigation.navigate('EvidenceEditor', createDraftParams(draft))}
      footer={
        <>
          <SyncBadge syncState="local" />
          <IconLabel variant="label" color={colors.primary} label={t('projects:draft.resume')} />
        </>
      }
    >
      <AppText variant="meta" color={colors.textSecondary}>
        {joinDetails([category, formatShortDateTime(draft.updatedAt)])}
      </AppText>
      <AppText variant="title" numberOfLines={title ? undefined : 2}>
        {title || description || t('record.untitledDraft')}
      </AppText>
    </PhotoCard>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
});

export default DraftCard;
