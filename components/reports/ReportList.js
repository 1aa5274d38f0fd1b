import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import usePermissions from '../../hooks/usePermissions';
import useReports from '../../hooks/useReports';
import EmptyState from '../EmptyState';
import ReportCard from './ReportCard';
import ServerCardList from './ServerCardList';

/** The reports of the event `eventId`, or without it those of every visible project. */
const ReportList = ({ eventId, ...listProps }) => {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const canExport = usePermissions().holdsPermission('report.export');
  const resource = useReports(eventId);

  const exporterMessageKey = eventId ? 'list.emptyEventMessage' : 'list.emptyMessage';

  return (
    <ServerCardList
      resource={resource}
      items={resource.reports}
      offlineMessage={t('list.offline')}
      onEndReached={resource.loadNextPage}
      renderCard={(report) => (
        <ReportCard
          report={report}
          showsEvent={!eventId}
          onPress={() => navigation.navigate('Report', { report })}
        />
      )}
      emptyState={
        <EmptyState
          icon="document-text-outline"
          title={t('list.emptyTitle')}
          message={t(canExport ? exporterMessageKey : 'list.emptyReaderMessage')}
        />
      }
      {...listProps}
    />
  );
};

export default ReportList;
