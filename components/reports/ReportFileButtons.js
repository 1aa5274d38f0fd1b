import { useTranslation } from 'react-i18next';

import useReportFile from '../../hooks/useReportFile';
import Button from '../Button';

/** Each button is disabled while the other runs, since both download to the same path. */
const ReportFileButtons = ({ report }) => {
  const { t } = useTranslation('reports');
  const { share, save } = useReportFile(report);

  return (
    <>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('common:actions.save')}
        isLoading={save.isRunning}
        isDisabled={share.isRunning}
        onPress={save.run}
      />
      <Button
        icon="share-outline"
        label={t('report.share')}
        isLoading={share.isRunning}
        isDisabled={save.isRunning}
        onPress={share.run}
      />
    </>
  );
};

export default ReportFileButtons;
