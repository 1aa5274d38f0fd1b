import { useEffect, useState, useSyncExternalStore } from 'react';

import useReportError from './useReportError';
import useWorkspace from './useWorkspace';

/**
 * Returns the URI of a photo's file, downloading it if needed, or null until one is available.
 * For `original`, it returns the thumbnail until the original has arrived.
 *
 * @param {{ id: string, uploadedAt?: string | null, hasVariants?: boolean } | null} photo
 * @param {'thumbnail' | 'original'} [variant]
 */
const usePhotoUri = (photo, variant = 'thumbnail') => {
  const workspace = useWorkspace();
  const reportError = useReportError();
  const [loaded, setLoaded] = useState(null);
  const { id, uploadedAt, hasVariants } = photo ?? {};
  const { sync } = workspace;

  // A download that failed is attempted again when the connection returns.
  const isConnected = useSyncExternalStore(sync.subscribe, () => {
    const { isOnline, errorCode } = sync.getStatus();
    return isOnline && errorCode === null;
  });

  useEffect(() => {
    let isCurrent = true;
    const loadVariant = async (name) => {
      const uri = await workspace.photos.getPhotoUri(id, name);
      if (isCurrent && uri) {
        setLoaded((previous) =>
          previous?.id === id && previous.name === 'original' ? previous : { id, name, uri },
        );
      }
    };
    const variantNames = id ? new Set(['thumbnail', variant]) : [];
    for (const name of variantNames) {
      loadVariant(name).catch((error) => workspace.isClosed() || reportError(error));
    }
    return () => {
      isCurrent = false;
    };
  }, [workspace, reportError, id, variant, uploadedAt, hasVariants, isConnected]);

  // A recycled list cell must not show the previous item's photo.
  return id && loaded?.id === id ? loaded.uri : null;
};

export default usePhotoUri;
