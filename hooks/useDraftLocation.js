import { useEffect, useEffectEvent, useState } from 'react';

import { searchBestFix } from '../services/capture/locationFix';
import useAdapters from './useAdapters';
import useDevicePermission from './useDevicePermission';

/**
 * Locates a new record: from a search when the editor opens, else from its first located camera
 * photo. An existing record changes only through `pickedCoordinate`, the user's manual pin.
 */
const useDraftLocation = ({ draft, fields, updateFields, photos, pickedCoordinate }) => {
  const { location } = useAdapters();
  const permission = useDevicePermission(location, { onMount: draft.isNew ? 'request' : null });
  // A draft can be resumed far from where it was started, so it searches only on request.
  const [isSearchRequested, setIsSearchRequested] = useState(draft.isNew && !draft.hasContent);

  const isSearching = isSearchRequested && !permission.isDenied && !pickedCoordinate;
  const isWatching = isSearching && permission.isGranted;
  const locatedPhoto =
    draft.isNew && fields.locationSource === 'none'
      ? photos.find(({ captureSource, lat }) => captureSource === 'camera' && lat !== null)
      : undefined;

  const applyLocation = useEffectEvent(
    ({ lat, lng, accuracyM = null, isLocationMocked = false }, locationSource) =>
      updateFields({ lat, lng, accuracyM, isLocationMocked, locationSource }),
  );

  const startSearch = useEffectEvent(() =>
    searchBestFix(location, {
      initialFix: fields.locationSource === 'gps' ? fields : null,
      onFix: (fix) => applyLocation(fix, 'gps'),
      onEnd: () => setIsSearchRequested(false),
    }),
  );

  useEffect(() => (isWatching ? startSearch() : undefined), [isWatching]);

  useEffect(() => {
    if (locatedPhoto) applyLocation(locatedPhoto, 'gps');
  }, [locatedPhoto]);

  useEffect(() => {
    if (pickedCoordinate) applyLocation(pickedCoordinate, 'manual');
  }, [pickedCoordinate]);

  return {
    isSearching,
    isDenied: permission.isDenied,
    searchAgain: () => setIsSearchRequested(true),
  };
};

export default useDraftLocation;
