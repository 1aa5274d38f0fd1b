import { useEffect, useEffectEvent, useState } from 'react';

import { FIX_TIMEOUT_MS, isApproximate, searchBestFix } from '../services/capture/locationFix';
import useAdapters from './useAdapters';
import useDevicePermission from './useDevicePermission';

/** Returns the first located camera photo if the new record should take its position. */
const findLocatingPhoto = (draft, { locationSource, capturedAt }, photos) => {
  const photo = photos.find(({ captureSource, lat }) => captureSource === 'camera' && lat !== null);
  if (!draft.isNew || !photo || locationSource === 'manual') return undefined;
  // "Save and next" opens the editor at the previous finding, before the user walks to this one.
  const supersedesSearch =
    !draft.hasContent &&
    !isApproximate(photo) &&
    Date.parse(photo.takenAt) - Date.parse(capturedAt) > FIX_TIMEOUT_MS;
  return locationSource === 'none' || supersedesSearch ? photo : undefined;
};

/**
 * Locates a new record: from a search when the editor opens, or from its first located camera
 * photo. An existing record changes only through `pickedCoordinate`, the user's manual pin.
 */
const useDraftLocation = ({ draft, fields, updateFields, photos, pickedCoordinate }) => {
  const { location } = useAdapters();
  const permission = useDevicePermission(location, { onMount: draft.isNew ? 'request' : null });
  // A draft can be resumed far from where it was started, so it searches only on request.
  const [isSearchRequested, setIsSearchRequested] = useState(draft.isNew && !draft.hasContent);

  const isSearching = isSearchRequested && !permission.isDenied && !pickedCoordinate;
  const isWatching = isSearching && permission.isGranted;
  const locatingPhoto = findLocatingPhoto(draft, fields, photos);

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

  const applyPhotoLocation = useEffectEvent(() => {
    if (locatingPhoto) applyLocation(locatingPhoto, 'gps');
  });

  // `photos` has a new identity after every write to the draft, including this effect's own.
  useEffect(
    () => applyPhotoLocation(),
    [locatingPhoto?.lat, locatingPhoto?.lng, locatingPhoto?.accuracyM],
  );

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
