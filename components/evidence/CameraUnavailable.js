import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Header from '../Header';
import Screen from '../Screen';

/** Replaces the camera when its permission `isDenied` or it failed to start. */
const CameraUnavailable = ({ isDenied, onRetry, onGallery, onClose, children }) => {
  const { t } = useTranslation('evidence');
  const { systemSettings } = useAdapters();

  return (
    <Screen header={<Header title={t('camera.title')} onClose={onClose} />}>
      <EmptyState
        icon="camera-outline"
        title={t(isDenied ? 'permissions.camera.title' : 'camera.unavailableTitle')}
        message={t(isDenied ? 'permissions.camera.message' : 'camera.unavailableMessage')}
      >
        {isDenied ? (
          <Button
            label={t('permissions.openSettings')}
            onPress={() => systemSettings.openSettings()}
          />
        ) : (
          <Button label={t('common:actions.retry')} onPress={onRetry} />
        )}
        <Button
          variant="secondary"
          icon="images-outline"
          label={t('photos.gallery')}
          onPress={onGallery}
        />
      </EmptyState>
      {children}
    </Screen>
  );
};

export default CameraUnavailable;
