import { createNameRule, validateLength } from './fieldRules';
import { MAX_LENGTHS } from './limits';
import { cleanLine } from './text';

const HEX_COLOR_PATTERN = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/;

export const TEMPLATE_FIELDS = [
  'recordNumber',
  'title',
  'category',
  'severity',
  'photos',
  'description',
  'coordinates',
  'author',
  'capturedAt',
];

export const REQUIRED_TEMPLATE_FIELDS = ['coordinates', 'author', 'capturedAt'];

/** Converts 3 or 6 hexadecimal digits, with or without `#`, to `#RRGGBB`. Otherwise returns null. */
export const parseColor = (text) => {
  const digits = HEX_COLOR_PATTERN.exec(text.trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
};

const PAGE_TEXT_RULE = {
  normalize: cleanLine,
  validate: (text) => validateLength(text, MAX_LENGTHS.pageText),
};

/** @type {Record<string, import('./fieldRules').FieldRule>} */
export const TEMPLATE_RULES = {
  name: createNameRule(MAX_LENGTHS.name, 'errors:fields.required'),
  primaryColor: {
    normalize: parseColor,
    validate: (color) => (parseColor(color) ? null : 'reports:templateForm.invalidColor'),
  },
  headerText: PAGE_TEXT_RULE,
  footerText: PAGE_TEXT_RULE,
};

/** Returns `[{ name, isIncluded }]` for every field: `includedFields` in order, then the others. */
export const createFieldChoices = (includedFields) =>
  [...new Set([...includedFields, ...TEMPLATE_FIELDS])].map((name) => ({
    name,
    isIncluded: includedFields.includes(name),
  }));

export const listIncludedFields = (choices) =>
  choices.filter(({ isIncluded }) => isIncluded).map(({ name }) => name);
