import { cleanText } from '../../utils/text';
import { listChangedFields, pickFields } from '../database/entities';
import { getStoredRow, writeLocalRow } from '../database/rows';
import { enqueueMutation } from '../sync/mutationQueue';
import { requireFound } from './RecordError';
import { validateData } from './validation';

/**
 * @typedef {import('../database/openDatabase').Connection} Connection
 * @typedef {import('../database/entities').Entity} Entity
 */

export const LOCATION_FIELDS = ['lat', 'lng', 'accuracyM', 'locationSource'];

/** Reads the local copy of a row, or throws `not_found`. */
export const requireLocalRow = async (connection, entity, id) =>
  requireFound(await getStoredRow(connection, entity, id), entity, id).localRow;

/**
 * Returns the fields of `evidence` that `changes` must not replace. A location changes only from
 * `none` or `manual` to `manual`.
 */
export const pickFrozenEvidenceFields = (evidence, changes) => {
  const isLocationChangeAllowed =
    changes.locationSource === 'manual' && evidence.locationSource !== 'gps';
  return pickFields(evidence, [
    'eventId',
    'capturedAt',
    'isLocationMocked',
    'previousEvidenceId',
    ...(isLocationChangeAllowed ? [] : LOCATION_FIELDS),
  ]);
};

const writeRowAndMutation = async (connection, entity, row, data, aiOriginalText) => {
  await writeLocalRow(connection, entity, { ...row, ...data });
  await enqueueMutation(connection, entity, row, {
    ...data,
    ...(aiOriginalText && { aiOriginalText: cleanText(aiOriginalText) }),
  });
};

/**
 * Validates and stores a new row and queues its mutation.
 *
 * @param {Connection} connection
 * @param {Entity} entity
 * @param {object} fields The whole row; evidence can add `aiOriginalText`.
 */
export const createRow = (connection, entity, { aiOriginalText, ...fields }) => {
  const row = { ...fields, version: 0 };
  return writeRowAndMutation(connection, entity, row, validateData(entity, row), aiOriginalText);
};

/**
 * Validates and stores an edit and queues its mutation. An edit that changes nothing is ignored.
 *
 * @param {Connection} connection
 * @param {Entity} entity
 * @param {string} id
 * @param {object} changes Evidence can add `aiOriginalText`.
 * @param {number} [baseVersion] The version on screen when editing began; defaults to the current.
 */
export const updateRow = async (connection, entity, id, changes, baseVersion) => {
  const current = await requireLocalRow(connection, entity, id);
  const frozenFields = entity === 'evidence' ? pickFrozenEvidenceFields(current, changes) : {};
  const data = validateData(entity, { ...current, ...changes, ...frozenFields });
  if (listChangedFields(entity, current, data).length > 0) {
    // The local copy keeps the base version, so a later edit on top of a stale one is stale too.
    const row = { ...current, version: baseVersion ?? current.version };
    await writeRowAndMutation(connection, entity, row, data, changes.aiOriginalText);
  }
};

/** Makes an event the one that `getRecentEvent` returns. A counter, since the clock can be wrong. */
export const markEventUsed = (connection, eventId) =>
  connection.run(
    `UPDATE events SET last_used_order = (SELECT coalesce(max(last_used_order), 0) + 1 FROM events)
     WHERE id = $eventId`,
    { eventId },
  );
