import { cleanLine, countCharacters } from './text';

/**
 * @typedef {object} FieldRule
 * @property {(text: string) => string} [normalize] Converts typed text to the submitted value.
 * @property {(value: string) => string | null} validate Returns the translation key of an error.
 */

/** Returns the translation key of an error if `text` exceeds `maxLength` characters, or null. */
export const validateLength = (text, maxLength) =>
  countCharacters(text) > maxLength ? 'errors:fields.too_long' : null;

/** Returns the rule of a required line of text. `requiredKey` is the error for a blank one. */
export const createNameRule = (maxLength, requiredKey) => ({
  normalize: cleanLine,
  validate: (name) => (name ? validateLength(name, maxLength) : requiredKey),
});
