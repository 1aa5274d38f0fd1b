import dayjs from 'dayjs';

import { FINDING_STATUSES } from '../../utils/findings';
import { MAX_LENGTHS } from '../../utils/limits';
import { SEVERITIES_DESCENDING } from '../../utils/severity';
import { cleanLine, cleanText, countCharacters } from '../../utils/text';
import { pickData } from '../database/entities';
import { cleanMarkup, isValidMarkup } from './markupValidation';
import { RecordError } from './RecordError';

const cleanOptionalLine = (text) => cleanLine(text) || null;
const cleanOptionalText = (text) => cleanText(text) || null;
const removeDuplicates = (ids) => [...new Set(ids)];

const FIELD_CLEANERS = {
  project: {
    name: cleanLine,
    client: cleanOptionalLine,
    description: cleanOptionalText,
    memberIds: removeDuplicates,
  },
  event: {
    title: cleanLine,
    siteName: cleanOptionalLine,
    endDate: cleanOptionalLine,
    assigneeIds: removeDuplicates,
  },
  evidence: {
    title: cleanLine,
    category: cleanOptionalLine,
    description: cleanText,
    dueDate: cleanOptionalLine,
  },
  photo: { caption: cleanOptionalLine, markup: cleanMarkup },
};

const REQUIRED_FIELDS = ['name', 'title', 'startDate'];

const isDate = (text) => dayjs(text).format('YYYY-MM-DD') === text;
const isCoordinate = (value, maximum) => Number.isFinite(value) && Math.abs(value) <= maximum;

/** Each function tests a value that is not null. */
const FIELD_VALIDATORS = {
  startDate: isDate,
  endDate: (endDate, { startDate }) => isDate(endDate) && endDate >= startDate,
  dueDate: isDate,
  status: (status, data, entity) => entity !== 'evidence' || FINDING_STATUSES.includes(status),
  markup: isValidMarkup,
  severity: (severity) => SEVERITIES_DESCENDING.includes(severity),
  lat: (lat, { lng }) => isCoordinate(lat, 90) && lng !== null,
  lng: (lng, { lat }) => isCoordinate(lng, 180) && lat !== null,
  accuracyM: (accuracyM) => Number.isFinite(accuracyM) && accuracyM >= 0,
  locationSource: (locationSource, { lat }) => (locationSource === 'none') === (lat === null),
};

const getFieldCode = (entity, name, data) => {
  const value = data[name];
  if (value === null || value === '') {
    return REQUIRED_FIELDS.includes(name) ? 'required' : null;
  }
  if (name in MAX_LENGTHS && countCharacters(value) > MAX_LENGTHS[name]) {
    return 'too_long';
  }
  return FIELD_VALIDATORS[name]?.(value, data, entity) === false ? 'invalid' : null;
};

/**
 * Returns a row's writable fields, cleaned.
 *
 * @param {import('../database/entities').Entity} entity
 * @throws {RecordError} `validation_failed`, with a code per invalid field.
 */
export const validateData = (entity, row) => {
  const data = pickData(entity, row);
  for (const [name, cleanValue] of Object.entries(FIELD_CLEANERS[entity])) {
    data[name] = cleanValue(data[name]);
  }

  const fieldCodes = Object.keys(data)
    .map((name) => [name, getFieldCode(entity, name, data)])
    .filter(([, code]) => code !== null);
  if (fieldCodes.length > 0) {
    const fields = Object.fromEntries(fieldCodes);
    throw new RecordError('validation_failed', `invalid ${entity}: ${JSON.stringify(fields)}`, {
      fields,
    });
  }
  return data;
};
