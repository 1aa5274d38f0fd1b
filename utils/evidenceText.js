import i18n from '../locales';
import { formatCalendarDate } from './formatDate';
import { formatCoordinates } from './formatLocation';
import { SEVERITIES_DESCENDING } from './severity';

const LOCATION_FIELD_NAMES = ['lat', 'lng', 'accuracyM', 'locationSource'];
const DISPLAYED_FIELD_NAMES = [
  'title',
  'category',
  'severity',
  'description',
  'status',
  'ownerId',
  'dueDate',
  'caption',
  'markup',
  'deleted',
];
const PHOTO_BATCH_INTERVAL_MS = 60_000;

const translate = (key, values) => i18n.t(`evidence:${key}`, values);

const formatFieldValue = (fieldName, record) => {
  const value = record[fieldName];
  if (fieldName === 'location') return formatCoordinates(record);
  if (fieldName === 'severity') return i18n.t(`common:severity.${value ?? 'none'}`);
  if (fieldName === 'status') return i18n.t(`findings:status.${value}`);
  if (fieldName === 'ownerId' && value) return record.ownerName ?? translate('unknownUser');
  if (fieldName === 'dueDate' && value) return formatCalendarDate(value);
  if (fieldName === 'markup') {
    return value.length > 0 ? translate('values.shapeCount', { count: value.length }) : '';
  }
  if (fieldName === 'deleted') return translate(value ? 'values.deleted' : 'values.notDeleted');
  return value ?? '';
};

/**
 * Returns `[{ fieldName, label, before, after }]` as display text for the `fieldNames` that users
 * see. The location fields form one entry.
 */
export const listFieldChanges = (fieldNames, beforeRecord, afterRecord) => {
  const hasMoved = fieldNames.some((fieldName) => LOCATION_FIELD_NAMES.includes(fieldName));
  return [
    ...DISPLAYED_FIELD_NAMES.filter((fieldName) => fieldNames.includes(fieldName)),
    ...(hasMoved ? ['location'] : []),
  ].map((fieldName) => ({
    fieldName,
    label: translate(`fields.${fieldName}`),
    before: formatFieldValue(fieldName, beforeRecord),
    after: formatFieldValue(fieldName, afterRecord),
  }));
};

const listDiffChanges = (diff) => {
  const selectSide = (side) =>
    Object.fromEntries(Object.entries(diff).map(([fieldName, pair]) => [fieldName, pair[side]]));
  return listFieldChanges(Object.keys(diff), selectSide('before'), selectSide('after'));
};

const selectSeverityKey = ({ before, after }) => {
  if (!after) return 'severityCleared';
  if (!before) return 'severitySet';
  return SEVERITIES_DESCENDING.indexOf(after) < SEVERITIES_DESCENDING.indexOf(before)
    ? 'severityRaised'
    : 'severityLowered';
};

/** Returns `{ key, values, changes }` for one changed field; `changes` are shown side by side. */
const describeFieldChange = (change, diff) => {
  const { fieldName, before, after } = change;
  const values = { before, after };
  if (fieldName === 'severity') return { key: selectSeverityKey(diff.severity), values };
  if (fieldName === 'location') {
    // A diff omits a coordinate that did not change.
    return diff.lat && diff.lng ? { key: 'locationSet', values } : { key: 'locationMoved' };
  }
  if (fieldName === 'description') return { key: 'descriptionChanged', changes: [change] };
  if (!before) return { key: `${fieldName}Set`, values };
  return { key: after ? `${fieldName}Changed` : `${fieldName}Cleared`, values };
};

const describeEntry = ({ action, photoId, isConflict, diff, photoCount }) => {
  const changes = listDiffChanges(diff);
  if (isConflict) return [{ key: 'conflict', changes }];
  if (action === 'aiAccept') return [{ key: 'aiAccept', changes }];

  const fieldSentences = changes
    .filter(({ fieldName }) => fieldName !== 'deleted')
    .map((change) => describeFieldChange(change, diff));
  if (action === 'edit') return fieldSentences;
  const key = `${photoId ? 'photo' : 'record'}.${action}`;
  return [{ key, values: { count: photoCount } }, ...fieldSentences];
};

const isPhotoAddition = ({ action, photoId }) => action === 'create' && Boolean(photoId);

/** Merges adjacent photo additions by one user into an entry with `photoCount`. */
const mergePhotoAdditions = (entries) => {
  const mergedEntries = [];
  entries.forEach((entry) => {
    const previous = mergedEntries.at(-1);
    const isSameBatch =
      previous?.userId === entry.userId &&
      [previous, entry].every(isPhotoAddition) &&
      Math.abs(Date.parse(previous.at) - Date.parse(entry.at)) < PHOTO_BATCH_INTERVAL_MS;
    if (isSameBatch) previous.photoCount += 1;
    else mergedEntries.push({ ...entry, photoCount: 1 });
  });
  return mergedEntries;
};

/** Returns `[{ id, at, sentence, isConflict, changes }]` for audit entries, in their order. */
export const listHistoryItems = (auditEntries) =>
  mergePhotoAdditions(auditEntries).flatMap((entry) =>
    describeEntry(entry).map(({ key, values, changes = [] }) => ({
      id: `${entry.id}:${key}`,
      at: entry.at,
      sentence: translate(`history.${key}`, {
        ...values,
        name: entry.userName ?? translate('unknownUser'),
      }),
      isConflict: entry.isConflict,
      changes,
    })),
  );

/** Returns the accessible name of `photos[index]`. */
export const getPhotoLabel = (photos, index) => {
  const { caption } = photos[index];
  return translate(caption ? 'photos.positionWithCaption' : 'photos.position', {
    position: index + 1,
    total: photos.length,
    caption,
  });
};

/** "No. 13", or "New" until the server has numbered the finding's first record. */
export const formatFindingNumber = ({ findingNumber }) =>
  findingNumber
    ? i18n.t('events:record.number', { number: findingNumber })
    : i18n.t('events:record.new');
