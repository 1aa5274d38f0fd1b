/**
 * The synchronized entities, parents first. `dataFields` are the fields of a mutation's `data`,
 * and `defaults` the values of those that may be omitted and are never null.
 *
 * @typedef {keyof typeof ENTITIES} Entity
 */
export const ENTITIES = {
  project: {
    table: 'projects',
    dataFields: ['name', 'client', 'description', 'status', 'memberIds'],
    searchFields: ['name', 'client'],
  },
  event: {
    table: 'events',
    dataFields: [
      'projectId',
      'title',
      'siteName',
      'startDate',
      'endDate',
      'status',
      'assigneeIds',
      'previousEventId',
    ],
    searchFields: [],
  },
  evidence: {
    table: 'evidence',
    dataFields: [
      'eventId',
      'title',
      'category',
      'description',
      'severity',
      'lat',
      'lng',
      'accuracyM',
      'capturedAt',
      'locationSource',
      'isLocationMocked',
      'aiImproved',
      'status',
      'ownerId',
      'dueDate',
      'previousEvidenceId',
      'deleted',
    ],
    defaults: { isLocationMocked: false, status: 'open' },
    searchFields: ['recordNumber', 'title', 'category', 'description'],
  },
  photo: {
    table: 'photos',
    dataFields: [
      'evidenceId',
      'width',
      'height',
      'sha256',
      'byteSize',
      'lat',
      'lng',
      'accuracyM',
      'isLocationMocked',
      'takenAt',
      'captureSource',
      'caption',
      'markup',
      'deleted',
    ],
    defaults: { isLocationMocked: false, markup: [] },
    searchFields: [],
  },
};

// Immutable after creation, and formatted differently by the server.
const TIMESTAMP_FIELDS = ['capturedAt', 'takenAt'];

const UNORDERED_FIELDS = ['memberIds', 'assigneeIds'];

const serializeField = (row, name) => {
  const value = row[name] ?? null;
  return JSON.stringify(value && UNORDERED_FIELDS.includes(name) ? [...value].sort() : value);
};

/** Copies `fieldNames` from `row`; a missing field takes its default, or null. */
export const pickFields = (row, fieldNames, defaults = {}) =>
  Object.fromEntries(fieldNames.map((name) => [name, row[name] ?? defaults[name] ?? null]));

/** @param {Entity} entity */
export const pickData = (entity, row) =>
  pickFields(row, ENTITIES[entity].dataFields, ENTITIES[entity].defaults);

/** Lists the `fieldNames` whose values differ. Id lists are compared as sets. */
export const listDifferentFields = (left, right, fieldNames) =>
  fieldNames.filter((name) => serializeField(left, name) !== serializeField(right, name));

/**
 * Lists the writable fields that differ between two copies of a row.
 *
 * @param {Entity} entity
 */
export const listChangedFields = (entity, left, right) =>
  listDifferentFields(left, right, ENTITIES[entity].dataFields).filter(
    (name) => !TIMESTAMP_FIELDS.includes(name),
  );
