const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };
const DENIED_PERMISSION = { status: 'denied', granted: false, canAskAgain: false };

/** The permission methods of an adapter, which answer with `controls.isPermissionGranted`. */
export const createFakePermission = (controls) => {
  const getPermission = async () =>
    controls.isPermissionGranted ? GRANTED_PERMISSION : DENIED_PERMISSION;
  return { getPermission, requestPermission: getPermission };
};
