import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createTaskQueue } from '../utils/createTaskQueue';
import { showToast } from '../utils/toast';
import useAdapters from './useAdapters';
import useReportError from './useReportError';

/**
 * Takes shots with the preview in `cameraRef`, tags them with `liveFix` (see useLiveFix) and passes
 * each to `onShot(source, { refinesFix })`. The camera takes one at a time, so a press during a shot
 * is queued. `queuedShotCount` includes the shot in progress.
 */
const useShutter = ({ cameraRef, liveFix, onShot }) => {
  const { t } = useTranslation('evidence');
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const reportError = useReportError();
  const [enqueueTask] = useState(createTaskQueue);
  const [queuedShotCount, setQueuedShotCount] = useState(0);

  // Unmounting the preview would abort a shot in progress. This also covers Android's back button.
  usePreventRemove(queuedShotCount > 0, ({ data }) =>
    enqueueTask(() => {
      if (navigation.isFocused()) navigation.dispatch(data.action);
    }),
  );

  const takeShot = async () => {
    try {
      haptics.playImpact();
      const takenAt = new Date().toISOString();
      const { uri } = await cameraRef.current.takePictureAsync();
      // On iOS, a shot that could not be written, as on a full disk, resolves without a URI.
      if (!uri) throw new Error('takePictureAsync resolved without a uri');
      onShot(
        { uri, captureSource: 'camera', takenAt, fix: liveFix.fix },
        { refinesFix: liveFix.isGranted },
      );
    } catch (error) {
      reportError(error);
      showToast(t('camera.captureFailed'), 'error');
    } finally {
      setQueuedShotCount((count) => count - 1);
    }
  };

  const queueShot = () => {
    setQueuedShotCount((count) => count + 1);
    enqueueTask(takeShot);
  };

  return { queuedShotCount, queueShot };
};

export default useShutter;
