import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConflictPanel from '../../components/evidence/ConflictPanel';
import EvidenceDetailActions from '../../components/evidence/EvidenceDetailActions';
import EvidenceDetailLayout from '../../components/evidence/EvidenceDetailLayout';
import EvidenceDetailSkeleton from '../../components/evidence/EvidenceDetailSkeleton';
import EvidenceFacts from '../../components/evidence/EvidenceFacts';
import EvidenceHistory from '../../components/evidence/EvidenceHistory';
import EvidenceNotices from '../../components/evidence/EvidenceNotices';
import EvidenceSummary from '../../components/evidence/EvidenceSummary';
import FindingSection from '../../components/findings/FindingSection';
import MarkupConflicts from '../../components/markup/MarkupConflicts';
import PendingScreen from '../../components/PendingScreen';
import Screen from '../../components/Screen';
import useEvidenceActions from '../../hooks/useEvidenceActions';
import useLocalQuery from '../../hooks/useLocalQuery';
import usePermissions from '../../hooks/usePermissions';
import { colors } from '../../theme';
import { getErrorText } from '../../utils/errorText';

const EvidenceDetailScreen = ({ navigation, route }) => {
  const { evidenceId } = route.params;
  const { t } = useTranslation('evidence');
  const { getDenialCode } = usePermissions();
  const query = useLocalQuery(
    (workspace) => workspace.evidence.getEvidence(evidenceId),
    [evidenceId],
  );
  const evidence = query.data;
  const actions = useEvidenceActions(evidence?.id);
  const [scrolledPage, setScrolledPage] = useState({ evidenceId, index: 0 });

  if (query.isLoading) return <EvidenceDetailSkeleton onBack={() => navigation.goBack()} />;
  if (!evidence) {
    return (
      <PendingScreen
        query={query}
        title={t('detail.title')}
        missingTitle={t('detail.missingTitle')}
      />
    );
  }

  const subject = { evidence, event: evidence.event };
  const editDenialCode = getDenialCode('evidence.edit', subject);
  const canEdit = editDenialCode === null;
  const canDelete = getDenialCode('evidence.delete', subject) === null;
  // A profile without the permission sees no controls and needs no explanation.
  const isLocked = !canEdit && editDenialCode !== 'permission_denied';

  const handleEdit = () =>
    navigation.navigate('EvidenceEditor', { eventId: evidence.eventId, evidenceId: evidence.id });

  const handleSelectEvidence = (id) => navigation.setParams({ evidenceId: id });

  // Each record's pager starts at its first photo, and a sync can remove photos.
  if (scrolledPage.evidenceId !== evidence.id)
    setScrolledPage({ evidenceId: evidence.id, index: 0 });
  const photoIndex = Math.max(0, Math.min(scrolledPage.index, evidence.photos.length - 1));
  const photo = evidence.photos[photoIndex];

  const handleMarkUp = () =>
    navigation.navigate('Markup', { evidenceId: evidence.id, photoId: photo.id });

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
      actionNote={isLocked && evidence.syncState !== 'error' ? getErrorText(editDenialCode) : null}
      actions={
        <EvidenceDetailActions
          evidence={evidence}
          onMarkUp={canEdit && !evidence.deleted && photo ? handleMarkUp : null}
          onEdit={canEdit && !evidence.deleted ? handleEdit : null}
          onRestore={canDelete && evidence.deleted ? actions.restoreEvidence : null}
          onSelectEvidence={handleSelectEvidence}
        />
      }
    >
      <EvidenceDetailLayout
        key={evidence.id}
        title={evidence.title}
        photos={evidence.photos}
        onBack={() => navigation.goBack()}
        menuActions={[canDelete && !evidence.deleted && deleteAction]}
        pagerProps={{
          index: photoIndex,
          onIndexChange: (index) =>
            setScrolledPage((page) => (page.index === index ? page : { ...page, index })),
          onOpenPhoto: (initialIndex) =>
            navigation.navigate('PhotoViewer', { evidenceId: evidence.id, initialIndex }),
        }}
      >
        <EvidenceNotices evidence={evidence} onResolve={() => navigation.navigate('SyncStatus')} />
        {evidence.conflict && (
          <ConflictPanel
            evidence={evidence}
            onKeepCurrent={actions.dismissConflict}
            onUseLocal={canEdit ? actions.applyLocalVersion : null}
          />
        )}
        <MarkupConflicts evidenceId={evidence.id} canEdit={canEdit} />
        <EvidenceSummary evidence={evidence} />
        <FindingSection evidence={evidence} onSelectEvidence={handleSelectEvidence} />
        <EvidenceFacts evidence={evidence} />
        <EvidenceHistory auditEntries={evidence.history} />
      </EvidenceDetailLayout>
    </Screen>
  );
};

export default EvidenceDetailScreen;
