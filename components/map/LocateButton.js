import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import useLocateDevice from '../../hooks/useLocateDevice';
import ConfirmSheet from '../ConfirmSheet';
import MapButton from './MapButton';

const LocateButton = ({ onLocated }) => {
  const { t } = useTranslation('map');
  const { systemSettings } = useAdapters();
  const { locate, isLocating, isDenied, dismissDenial } = useLocateDevice(onLocated);

  const handleOpenSettings = () => {
    dismissDenial();
    systemSettings.openSettings();
  };

  return (
    <>
      <MapButton icon="locate" label={t('locate.label')} isDisabled={isLocating} onPress={locate} />
      <ConfirmSheet
        isVisible={isDenied}
        title={t('locate.deniedTitle')}
        message={t('locate.deniedMessage')}
        confirmLabel={t('locate.openSettings')}
        onConfirm={handleOpenSettings}
        onClose={dismissDenial}
      />
    </>
  );
};

export default LocateButton;
