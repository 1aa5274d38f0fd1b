import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import usePermissions from '../../hooks/usePermissions';
import { spacing } from '../../theme';
import { createReinspectionParams } from '../../utils/draftParams';
import Button from '../Button';
import Field from '../Field';
import IconLabel from '../IconLabel';
import DueLabel from './DueLabel';
import FindingRecordRow from './FindingRecordRow';

const UNRESOLVED_STATUSES = ['open', 'fixed'];

/** The current owner and due date of the finding of `evidence`, and its records, oldest first. */
const FindingSection = ({ evidence, onSelectEvidence }) => {
  const { t } = useTranslation('findings');
  const navigation = useNavigation();
  const { isAllowed } = usePermissions();

  const { records, openFollowUp } = evidence.finding;
  const [latest] = records;
  if (!latest) return null;

  const canReinspect =
    openFollowUp !== null &&
    UNRESOLVED_STATUSES.includes(latest.status) &&
    isAllowed('evidence.create', { event: openFollowUp });

  const handleReinspect = () =>
    navigation.navigate('EvidenceEditor', createReinspectionParams(latest, openFollowUp.id));

  return (
    <>
      {(latest.ownerId || latest.dueDate) && (
        <View style={styles.assignment}>
          {latest.ownerId && (
            <IconLabel
              icon="person-outline"
              label={t('chain.owner', { name: latest.ownerName ?? t('evidence:unknownUser') })}
            />
          )}
          <DueLabel isLarge record={latest} />
        </View>
      )}
      {records.some(({ id }) => id !== evidence.id) && (
        <Field label={t('chain.title')}>
          {[...records].reverse().map((record) => (
            <FindingRecordRow
              key={record.id}
              record={record}
              isCurrent={record.id === evidence.id}
              onPress={() => onSelectEvidence(record.id)}
            />
          ))}
        </Field>
      )}
      {canReinspect && (
        <Field hint={t('reinspection.startHint', { title: openFollowUp.title })}>
          <Button
            isCompact
            variant="tonal"
            icon="camera"
            label={t('reinspection.start')}
            onPress={handleReinspect}
          />
        </Field>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  assignment: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, columnGap: spacing.lg },
});

export default FindingSection;
