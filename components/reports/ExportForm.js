import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useDiscardGuard from '../../hooks/useDiscardGuard';
import useExportForm from '../../hooks/useExportForm';
import useReports from '../../hooks/useReports';
import { MAX_LENGTHS } from '../../utils/limits';
import { isUnfinished } from '../../utils/reports';
import { countCharacters } from '../../utils/text';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import FormScrollView from '../FormScrollView';
import Screen from '../Screen';
import ArchiveRow from './ArchiveRow';
import AssigneeSyncRows from './AssigneeSyncRows';
import ExportBlockerBanner from './ExportBlockerBanner';
import ExportOptionRows from './ExportOptionRows';
import FormatField from './FormatField';
import ReportCard from './ReportCard';
import SelectionStatus from './SelectionStatus';
import TemplateField from './TemplateField';

const ExportForm = ({ header, event, counts }) => {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const openReport = (report) => navigation.navigate('Report', { report });
  // The user can leave while the request is in progress.
  const form = useExportForm(event.id, (report) => navigation.isFocused() && openReport(report));
  const guard = useDiscardGuard(form.hasUnusedSummary);
  const unfinishedReport = useReports(event.id).reports?.find(isUnfinished);
  const { options, changeOptions, preview, blocker, submission } = form;

  const isSummaryTooLong = countCharacters(options.summary) > MAX_LENGTHS.summary;
  const disabledReason = blocker ?? (isSummaryTooLong ? 'summaryTooLong' : null);

  return (
    <Screen
      header={header}
      actionsFollowKeyboard={false}
      actionNote={disabledReason && t(`export.disabledReasons.${disabledReason}`)}
      actions={
        <Button
          label={t(`export.create.${options.format}`)}
          isDisabled={disabledReason !== null}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <FormScrollView>
        <ExportBlockerBanner form={form} />
        {unfinishedReport && (
          <ReportCard report={unfinishedReport} onPress={() => openReport(unfinishedReport)} />
        )}
        <FormatField value={options.format} onChange={(format) => changeOptions({ format })} />
        <TemplateField
          templates={form.templates}
          template={form.template}
          coverPhoto={event.coverPhoto}
          onChange={(templateId) => changeOptions({ templateId })}
        />
        <ExportOptionRows options={options} counts={counts} onChange={changeOptions} />
        {blocker !== 'unsent' && blocker !== 'unreachable' && (
          <SelectionStatus
            preview={preview.data}
            draftCount={form.draftCount}
            onFiltersChange={(filters) => changeOptions({ filters })}
          />
        )}
        <AssigneeSyncRows assignees={preview.data?.assignees ?? []} />
        <ArchiveRow event={event} blocker={blocker} />
      </FormScrollView>
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
};

export default ExportForm;
