import { computeFindingFields } from '../../utils/findings';
import { listDifferentFields, pickFields } from '../database/entities';
import { getStoredRow } from '../database/rows';
import {
  createRow,
  LOCATION_FIELDS,
  markEventUsed,
  requireLocalRow,
  updateRow,
} from './localWrites';

/**
 * @typedef {object} Draft
 * @property {string} id The id of the evidence row, existing or future.
 * @property {string} orgId
 * @property {string} eventId
 * @property {boolean} isNew
 * @property {number} baseVersion The record's version when editing began.
 * @property {object} fields As typed; cleaned and validated when the draft is saved.
 * @property {object[]} photos Those added in this draft have `isNew`.
 * @property {import('../capture/photoImport').RawPhoto[]} rawPhotos Not yet converted to `photos`.
 * @property {object} initialFields `fields` when editing began.
 * @property {object[]} initialPhotos `photos` when editing began.
 * @property {boolean} hasContent The user has entered something that is not saved.
 * @property {string} updatedAt
 */

export const EMPTY_FIELDS = {
  title: '',
  category: null,
  description: '',
  severity: null,
  lat: null,
  lng: null,
  accuracyM: null,
  capturedAt: null,
  locationSource: 'none',
  isLocationMocked: false,
  aiImproved: false,
  aiOriginalText: null,
  status: 'open',
  ownerId: null,
  dueDate: null,
  previousEvidenceId: null,
};

const CONTENT_FIELDS = [
  'title',
  'category',
  'description',
  'severity',
  'aiImproved',
  'status',
  'ownerId',
  'dueDate',
];
const EDITABLE_PHOTO_FIELDS = ['caption', 'markup'];

const listEditedFields = ({ fields, initialFields }) => {
  const isMoved = listDifferentFields(fields, initialFields, LOCATION_FIELDS).length > 0;
  return [
    ...listDifferentFields(fields, initialFields, CONTENT_FIELDS),
    ...(isMoved && fields.locationSource === 'manual' ? LOCATION_FIELDS : []),
  ];
};

/** Lists the removals and edits of the photos that the record already had. */
const listPhotoEdits = ({ photos, initialPhotos }) =>
  initialPhotos.flatMap((initialPhoto) => {
    const { id, version } = initialPhoto;
    const photo = photos.find((candidate) => candidate.id === id);
    if (!photo) {
      return [{ id, version, changes: { deleted: true } }];
    }
    const fieldNames = listDifferentFields(photo, initialPhoto, EDITABLE_PHOTO_FIELDS);
    return fieldNames.length > 0 ? [{ id, version, changes: pickFields(photo, fieldNames) }] : [];
  });

/** @param {Draft} draft */
const listNewPhotos = (draft) => draft.photos.filter((photo) => photo.isNew);

const listAddedPhotos = (draft) => [...listNewPhotos(draft), ...draft.rawPhotos];

/** @returns {Promise<Draft | null>} */
export const queryDraft = async (connection, id) => {
  const stored = await connection.getFirst('SELECT draft FROM drafts WHERE id = $id', { id });
  // `rawPhotos` is absent in a draft that an earlier version of the app stored.
  return stored && { rawPhotos: [], ...JSON.parse(stored.draft) };
};

export const queryDrafts = async (connection, { orgId, eventId } = {}) => {
  const rows = await connection.getAll(
    `SELECT draft, events.local_row ->> 'title' AS event_title
     FROM drafts JOIN events ON events.id = drafts.event_id
     WHERE has_content AND drafts.org_id = coalesce($orgId, drafts.org_id)
       AND event_id = coalesce($eventId, event_id)
     ORDER BY drafts.rowid DESC`,
    { orgId, eventId },
  );
  return rows.map(({ draft, eventTitle }) => ({ ...JSON.parse(draft), eventTitle }));
};

/** Stores a draft and resolves with it, with `hasContent` recomputed. */
export const writeDraft = async (connection, draft) => {
  const hasContent = [listEditedFields, listPhotoEdits, listAddedPhotos].some(
    (listChanges) => listChanges(draft).length > 0,
  );
  const stored = { ...draft, hasContent };
  await connection.run('REPLACE INTO drafts (id, draft) VALUES ($id, $stored)', {
    id: draft.id,
    stored,
  });
  return stored;
};

/** Deletes a draft and resolves with the ids of the photos that it added. */
export const deleteDraft = async (connection, id) => {
  const draft = await queryDraft(connection, id);
  await connection.run('DELETE FROM drafts WHERE id = $id', { id });
  return draft ? listAddedPhotos(draft).map((photo) => photo.id) : [];
};

const createPhotoRow = async (connection, draft, projectId, photo) => {
  const { isNew, localPath, uploadState, ...fields } = photo;
  await createRow(connection, 'photo', { ...fields, orgId: draft.orgId, projectId });
  await connection.run('UPDATE photos SET has_original = 1 WHERE id = $id', { id: photo.id });
  await connection.run(
    'INSERT INTO photo_uploads (photo_id, org_id, record_id) VALUES ($id, $orgId, $recordId)',
    { id: photo.id, orgId: draft.orgId, recordId: draft.id },
  );
};

/**
 * Replaces a draft with rows and queued mutations. Call it inside one transaction.
 *
 * @param {import('../database/openDatabase').Connection} connection
 * @param {Draft} draft
 * @param {string} userId
 */
export const commitDraft = async (connection, draft, userId) => {
  const { id, orgId, eventId, fields } = draft;
  const { projectId } = await requireLocalRow(connection, 'event', eventId);

  if (draft.isNew) {
    const previous = await getStoredRow(connection, 'evidence', fields.previousEvidenceId);
    await createRow(connection, 'evidence', {
      ...fields,
      ...computeFindingFields({ ...fields, id }, previous?.localRow),
      id,
      orgId,
      projectId,
      eventId,
      authorId: userId,
      recordNumber: null,
      receivedAt: null,
      deleted: false,
      updatedAt: draft.updatedAt,
    });
  } else {
    const changes = pickFields(fields, [...listEditedFields(draft), 'aiOriginalText']);
    await updateRow(connection, 'evidence', id, changes, draft.baseVersion);
  }

  // Removals come first, so that replacing a photo of a full record stays within the limit.
  for (const edit of listPhotoEdits(draft)) {
    await updateRow(connection, 'photo', edit.id, edit.changes, edit.version);
  }
  for (const photo of listNewPhotos(draft)) {
    await createPhotoRow(connection, draft, projectId, photo);
  }
  await deleteDraft(connection, id);
  await markEventUsed(connection, eventId);
};
