import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormScrollView from '../../components/FormScrollView';
import Header from '../../components/Header';
import NotPermittedState from '../../components/NotPermittedState';
import ReportFacts from '../../components/reports/ReportFacts';
import ReportFileButtons from '../../components/reports/ReportFileButtons';
import ReportOutcome from '../../components/reports/ReportOutcome';
import Screen from '../../components/Screen';
import usePermissions from '../../hooks/usePermissions';
import useReport from '../../hooks/useReport';
import { isUnfinished } from '../../utils/reports';

// A retry repeats the template and filters, so these failures need a new request.
const REQUEST_ERROR_CODES = ['template_deleted', 'empty_report', 'limit_exceeded'];

/** `route.params.report` is the report as the previous screen knew it, so it opens offline. */
const ReportScreen = ({ navigation, route }) => {
  const { t } = useTranslation('reports');
  const canExport = usePermissions().holdsPermission('report.export');
  const { report, error, isUnavailable, retry } = useReport(route.params.report);

  const header = <Header title={t('report.title')} onBack={navigation.goBack} />;

  if (isUnavailable) {
    return (
      <Screen header={header}>
        <NotPermittedState
          title={t('report.missingTitle')}
          message={t('common:states.unavailableMessage')}
        />
      </Screen>
    );
  }

  const renderActions = () => {
    if (report.status === 'done') return <ReportFileButtons report={report} />;
    if (isUnfinished(report) || !canExport) return null;
    return REQUEST_ERROR_CODES.includes(report.errorCode) ? (
      <Button
        label={t('report.startAgain')}
        onPress={() => navigation.popTo('Export', { eventId: report.eventId })}
      />
    ) : (
      <Button
        icon="refresh"
        label={t('common:actions.retry')}
        isLoading={retry.isRunning}
        onPress={retry.run}
      />
    );
  };

  return (
    <Screen header={header} actions={renderActions()}>
      {error && isUnfinished(report) && (
        <Banner
          isFullWidth
          tone="warning"
          icon="cloud-offline-outline"
          message={t('report.progressUnavailable')}
        />
      )}
      <FormScrollView>
        <ReportOutcome report={report} />
        {report.warnings.map((code) => (
          <Banner key={code} tone="warning" message={t(`warnings.${code}`)} />
        ))}
        {report.status === 'failed' && !canExport && <Banner message={t('report.askManager')} />}
        <ReportFacts report={report} />
      </FormScrollView>
    </Screen>
  );
};

export default ReportScreen;
