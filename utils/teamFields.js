import { parseEmailList } from './emailList';
import { createNameRule, validateLength } from './fieldRules';
import { MAX_CATEGORIES, MAX_EMAILS_PER_INVITE, MAX_LENGTHS } from './limits';
import { cleanLine, cleanText } from './text';

const validateEmailList = (text) => {
  const { emails, invalidEntries } = parseEmailList(text);
  if (invalidEntries.length > 0) return 'team:validation.invalidEmails';
  if (emails.length > MAX_EMAILS_PER_INVITE) return 'team:validation.tooManyEmails';
  return emails.length === 0 ? 'team:validation.noEmails' : null;
};

/** @type {Record<string, import('./fieldRules').FieldRule>} */
export const TEAM_FIELD_RULES = {
  emailList: { validate: validateEmailList },
  profileName: createNameRule(MAX_LENGTHS.name, 'team:validation.profileName'),
  termsVersion: createNameRule(MAX_LENGTHS.termsVersion, 'team:validation.termsVersion'),
  termsBody: {
    ...createNameRule(MAX_LENGTHS.termsBody, 'team:validation.termsBody'),
    normalize: cleanText,
  },
};

/** Returns the rule of an optional name to append to `categories`. */
export const createNewCategoryRule = (categories) => ({
  normalize: cleanLine,
  validate: (name) => {
    if (name === '') return null;
    if (categories.length >= MAX_CATEGORIES) return 'team:validation.tooManyCategories';
    const isListed = categories.some((category) => category.toLowerCase() === name.toLowerCase());
    return isListed
      ? 'team:validation.repeatedCategory'
      : validateLength(name, MAX_LENGTHS.category);
  },
});

/** Increments a final number: "1.9" gives "1.10". Returns "" for a `version` without one. */
export const suggestNextVersion = (version) => {
  const [, prefix, digits] = version.match(/^(.*?)(\d+)$/) ?? [];
  return digits ? prefix + String(Number(digits) + 1).padStart(digits.length, '0') : '';
};
