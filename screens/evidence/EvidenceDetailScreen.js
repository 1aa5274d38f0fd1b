import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet from '../../components/ActionSheet';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import ConflictPanel from '../../components/evidence/ConflictPanel';
import EvidenceDetailActions from '../../components/evidence/EvidenceDetailActions';
import EvidenceDetailLayout from '../../components/evidence/EvidenceDetailLayout';
import EvidenceFacts from '../../components/evidence/EvidenceFacts';
import EvidenceHistory from '../../components/evidence/EvidenceHistory';
import EvidenceNotices from '../../components/evidence/EvidenceNotices';
import EvidenceSummary from '../../components/evidence/EvidenceSummary';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SkeletonList from '../../components/SkeletonList';
import useEvidenceActions from '../../hooks/useEvidenceActions';
import useLocalQuery from '../../hooks/useLocalQuery';
import usePermissions from '../../hooks/usePermissions';
import { colors } from '../../theme';
import { getErrorText } from '../../utils/errorText';

const EvidenceDetailScreen = ({ navigation, route }) => {
  const { evidenceId } = route.params;
  const { t } = useTranslation('evidence');
  const { getDenialCode } = usePermissions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const query = useLocalQuery(
    (workspace) => workspace.evidence.getEvidence(evidenceId),
    [evidenceId],
  );
  const evidence = query.data;
  const actions = useEvidenceActions(evidence?.id);

  const handleBack = () => navigation.goBack();

  if (!evidence) {
    return (
      <Screen header={<Header title={t('detail.title')} onBack={handleBack} />}>
        {evidence === null && (
          <EmptyState
            icon="document-outline"
            title={t('detail.missingTitle')}
            message={t('detail.missingMessage')}
          />
        )}
        {evidence === undefined &&
          (query.error ? <ErrorState onRetry={query.reload} /> : <SkeletonList />)}
      </Screen>
    );
  }

  const subject = { evidence, event: evidence.event, project: evidence.project };
  const editDenialCode = getDenialCode('evidence.edit', subject);
  const canEdit = editDenialCode === null;
  const canDelete = getDenialCode('evidence.delete', subject) === null;
  // A profile without the permission sees no controls and needs no explanation.
  const isLocked = !canEdit && editDenialCode !== 'permission_denied';

  const handleEdit = () =>
    navigation.navigate('EvidenceEditor', { eventId: evidence.eventId, evidenceId: evidence.id });

  const deleteAction = {
    label: t('detail.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: actions.deleteEvidence,
    confirmation: {
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
    },
  };

  return (
    <Screen
      backgroundColor={colors.card}
      actionNote={isLocked ? getErrorText(editDenialCode) : null}
      actions={
        <EvidenceDetailActions
          evidence={evidence}
          onEdit={canEdit && !evidence.deleted ? handleEdit : null}
          onRestore={canDelete && evidence.deleted ? actions.restoreEvidence : null}
          onSelectEvidence={(id) => navigation.setParams({ evidenceId: id })}
        />
      }
    >
      <EvidenceDetailLayout
        key={evidence.id}
        title={evidence.event?.title}
        photos={evidence.photos}
        onBack={handleBack}
        onOpenMenu={canDelete && !evidence.deleted ? () => setIsMenuVisible(true) : null}
        onOpenPhoto={(initialIndex) =>
          navigation.navigate('PhotoViewer', { evidenceId: evidence.id, initialIndex })
        }
      >
        <EvidenceNotices
          evidence={evidence}
          onResolve={() => navigation.navigate('SyncStatus')}
          onRetryUpload={actions.retrySync}
        />
        {evidence.conflict && (
          <ConflictPanel
            evidence={evidence}
            onKeepCurrent={actions.dismissConflict}
            onUseLocal={canEdit ? actions.applyLocalVersion : null}
          />
        )}
        <EvidenceSummary evidence={evidence} />
        <EvidenceFacts evidence={evidence} />
        <EvidenceHistory auditEntries={evidence.history} />
      </EvidenceDetailLayout>
      <ActionSheet
        isVisible={isMenuVisible}
        title={evidence.title}
        actions={[deleteAction]}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
};

export default EvidenceDetailScreen;
