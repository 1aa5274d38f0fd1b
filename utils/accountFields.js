import { createNameRule } from './fieldRules';
import { MAX_LENGTHS } from './limits';
import { countCharacters } from './text';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const CODE_LENGTH = 8;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const validateNewPassword = (password) => {
  const characterCount = countCharacters(password);
  if (characterCount < MIN_PASSWORD_LENGTH) return 'account:validation.passwordTooShort';
  return characterCount > MAX_PASSWORD_LENGTH ? 'account:validation.passwordTooLong' : null;
};

/** @type {Record<string, import('./fieldRules').FieldRule>} */
export const FIELD_RULES = {
  email: {
    normalize: (text) => text.trim().toLowerCase(),
    validate: (email) => (EMAIL_PATTERN.test(email) ? null : 'account:validation.email'),
  },
  code: {
    normalize: (text) => text.toUpperCase().replace(/[^A-Z0-9]/g, ''),
    validate: (code) => (code.length === CODE_LENGTH ? null : 'account:validation.code'),
  },
  existingPassword: {
    validate: (password) => (password === '' ? 'account:validation.passwordRequired' : null),
  },
  newPassword: { validate: validateNewPassword },
  optionalNewPassword: {
    validate: (password) => (password === '' ? null : validateNewPassword(password)),
  },
  displayName: createNameRule(MAX_LENGTHS.displayName, 'account:validation.displayName'),
  organizationName: createNameRule(MAX_LENGTHS.name, 'account:validation.organizationName'),
};
