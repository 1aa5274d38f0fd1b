/** Maximum text lengths in Unicode code points. The server enforces the same values. */
export const MAX_LENGTHS = {
  name: 120,
  title: 120,
  client: 120,
  siteName: 120,
  category: 60,
  description: 5_000,
  caption: 200,
  displayName: 80,
  pageText: 120,
  summary: 5_000,
  termsVersion: 40,
  termsBody: 100_000,
};

export const MAX_PHOTOS_PER_RECORD = 50;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_SHAPES_PER_PHOTO = 100;
export const MAX_POINTS_PER_SHAPE = 500;
export const MAX_POINTS_PER_PHOTO = 5_000;
export const MAX_SHAPE_TEXT_LENGTH = 80;
export const MAX_LOGO_BYTES = 5 * 1024 * 1024;
export const MAX_MUTATIONS_PER_REQUEST = 200;
export const MAX_EMAILS_PER_INVITE = 100;
export const MAX_CATEGORIES = 100;
