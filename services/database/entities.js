/**
 * The synchronized entities, parents first. `dataFields` are the fields of a mutation's `data`.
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
    dataFields: ['projectId', 'title', 'siteName', 'startDate', 'endDate', 'status', 'assigneeIds'],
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
      'aiImproved',
      'deleted',
    ],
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
      'takenAt',
      'captureSource',
      'caption',
      'deleted',
    ],
    searchFields: [],
  },
};

// Immutable after creation, and formatted differently by the server.
const TIMESTAMP_FIELDS = ['capturedAt', 'takenAt'];

const serializeValue = (value = null) =>
  JSON.stringify(Array.isArray(value) ? [...value].sort() : value);

/** Copies `fieldNames` from `row`; a missing field becomes null. */
export const pickFields = (row, fieldNames) =>
  Object.fromEntries(fieldNames.map((name) => [name, row[name] ?? null]));

/** @param {Entity} entity */
export const pickData = (entity, row) => pickFields(row, ENTITIES[entity].dataFields);

/** Lists the `fieldNames` whose values differ. Arrays are compared as sets. */
export const listDifferentFields = (left, right, fieldNames) =>
  fieldNames.filter((name) => serializeValue(left[name]) !== serializeValue(right[name]));

/**
 * Lists the writable fields that differ between two copies of a row.
 *
 * @param {Entity} entity
 */
export const listChangedFields = (entity, left, right) =>
  listDifferentFields(left, right, ENTITIES[entity].dataFields).filter(
    (name) => !TIMESTAMP_FIELDS.includes(name),
  );
