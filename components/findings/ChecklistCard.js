import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useLayoutSpace from '../../hooks/useLayoutSpace';
import { colors, sizes, spacing } from '../../theme';
import { createReinspectionParams } from '../../utils/draftParams';
import Icon from '../Icon';
import IconButton from '../IconButton';
import SyncBadge from '../SyncBadge';
import FindingCard from './FindingCard';
import FindingStatusBadge from './FindingStatusBadge';

const CONTROL_INSET = sizes.touchTarget + spacing.md + spacing.xs;

/** A finding on the checklist of `eventId`. A `record` of that event is a finished re-inspection. */
const ChecklistCard = ({ record, eventId, canReinspect, hasDraft }) => {
  const { t } = useTranslation('findings');
  const navigation = useNavigation();
  const { isVeryNarrow } = useLayoutSpace();

  const isDone = record.eventId === eventId;

  if (!isDone && !canReinspect) return <FindingCard record={record} />;

  const doneFooter = (
    <>
      <FindingStatusBadge status={record.status} />
      {(record.syncState !== 'synced' || record.hasConflict) && <SyncBadge {...record} />}
    </>
  );

  const reinspectButton = (
    <IconButton
      variant={hasDraft ? 'tonal' : 'primary'}
      icon={hasDraft ? 'create-outline' : 'camera'}
      label={t(hasDraft ? 'checklist.resume' : 'checklist.reinspect', { title: record.title })}
      onPress={() =>
        navigation.navigate('EvidenceEditor', createReinspectionParams(record, eventId))
      }
    />
  );

  // A card is a button and cannot contain another, so the control is laid over it.
  return (
    <View>
      <FindingCard
        record={record}
        footer={isDone ? doneFooter : hasDraft && <SyncBadge syncState="local" />}
        style={isVeryNarrow ? styles.cardAboveControl : styles.cardBesideControl}
      />
      <View
        style={[styles.trailing, isVeryNarrow && styles.bottomControl, isDone && styles.decoration]}
      >
        {isDone ? (
          <Icon name="checkmark-circle" size={32} color={colors.success} />
        ) : (
          reinspectButton
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cardBesideControl: { paddingRight: CONTROL_INSET },
  cardAboveControl: { paddingBottom: CONTROL_INSET },
  trailing: {
    position: 'absolute',
    top: 0,
    right: spacing.md,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    pointerEvents: 'box-none',
  },
  bottomControl: { justifyContent: 'flex-end', paddingBottom: spacing.md },
  decoration: { pointerEvents: 'none' },
});

export default ChecklistCard;
