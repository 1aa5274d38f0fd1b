import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import NotPermittedState from '../../components/NotPermittedState';
import PendingScreen from '../../components/PendingScreen';
import ExportForm from '../../components/reports/ExportForm';
import Screen from '../../components/Screen';
import useEventOverview from '../../hooks/useEventOverview';
import usePermissions from '../../hooks/usePermissions';

const ExportScreen = ({ navigation, route }) => {
  const { t } = useTranslation('reports');
  const { holdsPermission } = usePermissions();
  const query = useEventOverview(route.params.eventId);

  if (!query.data) return <PendingScreen query={query} title={t('export.title')} />;

  const { event, counts } = query.data;
  const header = <Header title={t('export.title')} onBack={navigation.goBack} />;

  if (!holdsPermission('report.export')) {
    return (
      <Screen header={header}>
        <NotPermittedState />
      </Screen>
    );
  }

  if (counts.total === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="document-text-outline"
          title={t('export.noEvidenceTitle')}
          message={t('export.noEvidenceMessage')}
        />
      </Screen>
    );
  }

  return <ExportForm header={header} event={event} counts={counts} />;
};

export default ExportScreen;
