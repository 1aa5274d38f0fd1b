import { gallery as nativeGallery } from '../../services/device/gallery';
import { createFakePermission } from './createFakePermission';

/** Exposed as `window.pinproof.gallery`. */
export const galleryControls = { isPermissionGranted: true };

/** The browser's file picker, behind a permission that can be denied as on a device. */
export const gallery = { ...nativeGallery, ...createFakePermission(galleryControls) };
