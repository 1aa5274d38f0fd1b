import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ErrorState from '../../components/ErrorState';
import EvidenceForm from '../../components/evidence/EvidenceForm';
import EvidenceFormSkeleton from '../../components/evidence/EvidenceFormSkeleton';
import Header from '../../components/Header';
import NotPermittedState from '../../components/NotPermittedState';
import Screen from '../../components/Screen';
import useLocalQuery from '../../hooks/useLocalQuery';
import useOpenedDraft from '../../hooks/useOpenedDraft';
import usePermissions from '../../hooks/usePermissions';
import useSession from '../../hooks/useSession';
import { colors } from '../../theme';
import { getErrorText } from '../../utils/errorText';

const loadEarlierRecord = async ({ evidence, findings }, draft) => {
  const id = draft?.isNew && draft.fields.previousEvidenceId;
  const record = id ? await evidence.getEvidenceSummary(id) : null;
  return record && { ...record, latestPhotos: await findings.listLatestPhotos(id) };
};

const EvidenceEditorScreen = ({ navigation, route }) => {
  const { eventId, evidenceId, startsWithCamera, pickedCoordinate } = route.params;
  const { t } = useTranslation('evidence');
  const { orgId } = useSession();
  const { getDenialCode } = usePermissions();
  const [isEditing, setIsEditing] = useState(false);
  const { draft, error: openError, retry } = useOpenedDraft(route.params);
  const context = useLocalQuery(
    async ({ events, evidence, findings, directory }) => ({
      event: await events.getEvent(eventId),
      evidence: draft ? await evidence.getEvidenceSummary(draft.id) : undefined,
      earlierRecord: await loadEarlierRecord({ evidence, findings }, draft),
      organization: await directory.getOrganization(orgId),
    }),
    [eventId, orgId, draft],
  );

  const isNew = draft?.isNew ?? !evidenceId;
  const isReinspection = Boolean(
    draft?.fields.previousEvidenceId ?? route.params.previousEvidenceId,
  );
  const newTitleKey = isReinspection ? 'findings:reinspection.title' : 'editor.newTitle';
  const header = (
    <Header
      title={t(isNew ? newTitleKey : 'editor.editTitle')}
      onClose={() => navigation.goBack()}
    />
  );
  const renderState = (state) => (
    <Screen header={header} backgroundColor={colors.card}>
      {state}
    </Screen>
  );

  if (openError) {
    const message = openError.code === 'not_found' ? getErrorText(openError) : undefined;
    return renderState(<ErrorState message={message} onRetry={retry} />);
  }
  if (context.data?.evidence === undefined) {
    return renderState(
      context.error ? <ErrorState onRetry={context.reload} /> : <EvidenceFormSkeleton />,
    );
  }

  const { event, evidence, earlierRecord, organization } = context.data;
  const denialCode = event
    ? getDenialCode(isNew ? 'evidence.create' : 'evidence.edit', { event, evidence })
    : 'not_found';

  // Losing access in the middle of a capture must not close the form.
  if (!isEditing) {
    if (denialCode && !draft.hasContent && evidence?.syncState !== 'error') {
      return renderState(
        <NotPermittedState title={t('editor.notPermitted')} message={getErrorText(denialCode)} />,
      );
    }
    setIsEditing(true);
  }

  return (
    <EvidenceForm
      draft={draft}
      header={header}
      categories={organization?.categories ?? []}
      memberIds={event?.project.memberIds ?? []}
      earlierRecord={earlierRecord}
      isSuperseded={Boolean(evidence?.isSuperseded)}
      denialCode={denialCode}
      startsWithCamera={startsWithCamera && !draft.hasContent}
      pickedCoordinate={pickedCoordinate}
    />
  );
};

export default EvidenceEditorScreen;
