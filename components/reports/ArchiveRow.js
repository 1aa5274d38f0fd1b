import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useArchiveSharing from '../../hooks/useArchiveSharing';
import { colors } from '../../theme';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Row from '../Row';
import RowGroup from '../RowGroup';

/** Offers the event's archive. `blocker` is the export form's, but filters do not apply here. */
const ArchiveRow = ({ event, blocker }) => {
  const { t } = useTranslation('reports');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const share = useArchiveSharing(event);
  const isDisabled = blocker === 'unsent' || blocker === 'unreachable';

  // The sheet shows the outcome, so a failure reopens it if the user closed it meanwhile.
  const handleShareArchive = async () => setIsSheetVisible(!(await share.run()));

  return (
    <>
      <RowGroup title={t('archive.heading')}>
        <Row
          icon="archive-outline"
          label={t('archive.title')}
          description={t(isDisabled ? `export.disabledReasons.${blocker}` : 'archive.description')}
          isDisabled={isDisabled}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <BottomSheet
        isVisible={isSheetVisible}
        icon="archive-outline"
        title={t('archive.title')}
        errorText={share.errorText}
        onClose={() => setIsSheetVisible(false)}
        actions={
          <Button
            icon="share-outline"
            label={t('archive.share')}
            isLoading={share.isRunning}
            onPress={handleShareArchive}
          />
        }
      >
        <AppText>{t('archive.contents')}</AppText>
        <AppText color={colors.textSecondary}>{t('archive.sizeHint')}</AppText>
      </BottomSheet>
    </>
  );
};

export default ArchiveRow;
