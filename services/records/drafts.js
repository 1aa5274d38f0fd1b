import { createTaskQueue } from '../../utils/createTaskQueue';
import { MAX_PHOTO_PIXELS, MAX_PHOTOS_PER_RECORD } from '../../utils/limits';
import { ENTITIES, pickData, pickFields } from '../database/entities';
import {
  commitDraft,
  deleteDraft,
  EMPTY_FIELDS,
  queryDraft,
  queryDrafts,
  writeDraft,
} from './draftStorage';
import { markEventUsed, pickFrozenEvidenceFields, requireLocalRow } from './localWrites';
import { queryPhotos } from './photos';
import { checkLimit, RecordError, requireFound } from './RecordError';

/** @typedef {import('./draftStorage').Draft} Draft */

const FIELD_NAMES = Object.keys(EMPTY_FIELDS);

/** The fields that a re-inspection takes from the record that it re-inspects. */
const INHERITED_FIELD_NAMES = ['title', 'category', 'severity', 'status', 'ownerId', 'dueDate'];

const findReinspectionDraftId = async (connection, eventId, previousEvidenceId) => {
  const stored = await connection.getFirst(
    `SELECT id FROM drafts WHERE has_content AND event_id = $eventId AND draft ->> 'isNew'
       AND draft ->> '$.fields.previousEvidenceId' = $previousEvidenceId`,
    { eventId, previousEvidenceId },
  );
  return stored?.id;
};

const loadInheritedFields = async (connection, previousEvidenceId) => {
  const previous = await requireLocalRow(connection, 'evidence', previousEvidenceId);
  return { ...pickFields(previous, INHERITED_FIELD_NAMES), previousEvidenceId };
};

const mergeFields = (draft, changes) => {
  const frozenFields = draft.isNew ? {} : pickFrozenEvidenceFields(draft.fields, changes);
  const fields = pickFields(
    { ...draft.fields, ...changes, ...frozenFields },
    FIELD_NAMES,
    ENTITIES.evidence.defaults,
  );
  return { ...draft, fields };
};

const omitPhoto = (photos, photoId) => photos.filter((photo) => photo.id !== photoId);

const checkPhotosConverted = ({ id, rawPhotos }) => {
  if (rawPhotos.length > 0) {
    const message = `draft ${id} has ${rawPhotos.length} unconverted rawPhotos`;
    throw new RecordError('validation_failed', message, { fields: { rawPhotos: 'invalid' } });
  }
};

/** @param {import('../workspace').Context} context */
export const createDrafts = ({ database, save, userId, createUuid, getTime, photoFiles }) => {
  // Importing a photo spans file and database writes; a later save must wait for both.
  const enqueueTask = createTaskQueue();

  const requireDraft = async (connection, id) =>
    requireFound(await queryDraft(connection, id), 'draft', id);

  const createDraft = (properties, fields, photos) => ({
    ...properties,
    fields,
    photos,
    rawPhotos: [],
    initialFields: fields,
    initialPhotos: photos,
    updatedAt: getTime(),
  });

  const createNewRecordDraft = async (connection, eventId, presetFields, previousEvidenceId) => {
    const { orgId } = await requireLocalRow(connection, 'event', eventId);
    const inheritedFields =
      previousEvidenceId && (await loadInheritedFields(connection, previousEvidenceId));
    const fields = { ...EMPTY_FIELDS, capturedAt: getTime(), ...inheritedFields, ...presetFields };
    await markEventUsed(connection, eventId);
    return createDraft(
      { id: createUuid(), orgId, eventId, isNew: true, baseVersion: 0 },
      fields,
      [],
    );
  };

  const createEditDraft = async (connection, id) => {
    const row = await requireLocalRow(connection, 'evidence', id);
    return createDraft(
      { id, orgId: row.orgId, eventId: row.eventId, isNew: false, baseVersion: row.version },
      pickFields(row, FIELD_NAMES),
      await queryPhotos(connection, photoFiles, id),
    );
  };

  /** Resolves with the transformed draft, or with null if it no longer exists. */
  const transformDraft = (id, transform) =>
    database.write(async (connection) => {
      const draft = await queryDraft(connection, id);
      return draft && writeDraft(connection, { ...transform(draft), updatedAt: getTime() });
    });

  const importPhoto = async (id, photoId, { sourceUri, ...metadata }) => {
    const draft = await database.read((connection) => requireDraft(connection, id));
    checkLimit('max_photos_per_record', draft.photos.length + 1, MAX_PHOTOS_PER_RECORD);
    checkLimit('max_photo_pixels', metadata.width * metadata.height, MAX_PHOTO_PIXELS);
    const fileFields = await photoFiles.importOriginal(photoId, sourceUri);
    const photo = {
      ...pickData('photo', { ...metadata, ...fileFields, evidenceId: id, deleted: false }),
      id: photoId,
      takenAt: metadata.takenAt ?? getTime(),
      uploadedAt: null,
      hasVariants: false,
      localPath: photoFiles.getPath(photoId, 'original'),
      uploadState: 'pending',
      isNew: true,
    };
    await transformDraft(id, (current) => ({
      ...current,
      photos: [...current.photos, photo],
      rawPhotos: omitPhoto(current.rawPhotos, photoId),
    }));
  };

  return {
    /**
     * Resumes a draft, or starts one for a new record in `eventId` or for editing `evidenceId`.
     *
     * @param {{ eventId?: string, evidenceId?: string, draftId?: string, fields?: object,
     *   previousEvidenceId?: string }} options `fields` presets a new record and does not count as
     *   content. With `previousEvidenceId`, the new record re-inspects that one.
     * @returns {Promise<Draft>}
     */
    openDraft: ({ eventId, evidenceId, draftId, fields, previousEvidenceId }) =>
      enqueueTask(() =>
        database.write(async (connection) => {
          const existingId =
            draftId ??
            evidenceId ??
            (await findReinspectionDraftId(connection, eventId, previousEvidenceId));
          const existing = await queryDraft(connection, existingId);
          if (existing?.hasContent || existing?.isNew) {
            return existing;
          }
          // A list can still show a draft that was just saved, whose id is now the record's.
          const editedId = evidenceId ?? draftId ?? existing?.id;
          const draft = editedId
            ? await createEditDraft(connection, editedId)
            : await createNewRecordDraft(connection, eventId, fields, previousEvidenceId);
          return writeDraft(connection, draft);
        }),
      ),

    /** @returns {Promise<Draft | null>} */
    getDraft: (id) => database.read((connection) => queryDraft(connection, id)),

    /**
     * Lists the drafts that have content, newest first, each with its `eventTitle`.
     *
     * @param {{ orgId?: string, eventId?: string }} [scope]
     */
    listDrafts: (scope) => database.read((connection) => queryDrafts(connection, scope)),

    /**
     * Stores field changes without validating them. A GPS fix is not content, and is ignored for
     * an existing record.
     *
     * @returns {Promise<Draft | null>} Null if the draft has been saved or discarded.
     */
    updateDraft: (id, changes) =>
      enqueueTask(() => transformDraft(id, (draft) => mergeFields(draft, changes))),

    /**
     * Keeps an image with a draft until `addPhoto` receives its converted copy under the same id.
     * Repeating the call is harmless.
     *
     * @param {string} id
     * @param {import('../capture/photoImport').RawPhoto} rawPhoto
     * @returns {Promise<string | null>} The URI to convert, or null if the draft has the photo.
     */
    addRawPhoto: (id, rawPhoto) =>
      enqueueTask(async () => {
        const { photos } = await database.read((connection) => requireDraft(connection, id));
        if (photos.some((photo) => photo.id === rawPhoto.id)) return null;
        // The entry comes first: if the process ends before the move, it still names the cached file.
        await transformDraft(id, (draft) => ({
          ...draft,
          rawPhotos: [...omitPhoto(draft.rawPhotos, rawPhoto.id), rawPhoto],
        }));
        return photoFiles.importRaw(rawPhoto.id, rawPhoto.uri);
      }),

    /**
     * Moves a JPEG into the documents directory and adds it to a draft. It replaces the raw photo
     * with the id `photo.id`, if any.
     *
     * @param {string} id
     * @param {{ id?: string, sourceUri: string, width: number, height: number, takenAt?: string,
     *   captureSource: 'camera' | 'gallery', lat?: number, lng?: number, accuracyM?: number,
     *   isLocationMocked?: boolean }} photo
     * @returns {Promise<string>} The photo's id.
     */
    addPhoto: (id, photo) =>
      enqueueTask(async () => {
        const photoId = photo.id ?? createUuid();
        try {
          await importPhoto(id, photoId, photo);
        } catch (error) {
          await photoFiles.deletePhotoFiles([photoId], ['original']);
          throw error;
        }
        await photoFiles.deletePhotoFiles([photoId], ['raw']);
        return photoId;
      }),

    /** Sets a photo's caption or markup or, for a photo added in this draft, its position. */
    updatePhoto: (id, photoId, changes) =>
      enqueueTask(() =>
        transformDraft(id, (draft) => ({
          ...draft,
          photos: draft.photos.map((photo) =>
            photo.id === photoId ? { ...photo, ...changes } : photo,
          ),
        })),
      ),

    /** Removes a photo or raw photo. A saved photo is soft-deleted when the draft is saved. */
    removePhoto: (id, photoId) =>
      enqueueTask(async () => {
        const draft = await transformDraft(id, (current) => ({
          ...current,
          photos: omitPhoto(current.photos, photoId),
          rawPhotos: omitPhoto(current.rawPhotos, photoId),
        }));
        if (draft && !draft.initialPhotos.some((photo) => photo.id === photoId)) {
          await photoFiles.deletePhotoFiles([photoId]);
        }
      }),

    /**
     * Writes the record, its photos and their mutations, and deletes the draft, in one transaction.
     * It rejects while the draft has `rawPhotos`. The draft is unchanged if this rejects.
     *
     * @param {string} id
     * @param {object} [changes] Final field values.
     * @returns {Promise<string>} The evidence id.
     */
    saveDraft: (id, changes = {}) =>
      enqueueTask(() =>
        save(async (connection) => {
          const draft = mergeFields(await requireDraft(connection, id), changes);
          checkPhotosConverted(draft);
          await commitDraft(connection, draft, userId);
          return id;
        }),
      ),

    /** Deletes a draft and the files of the photos that it added. */
    discardDraft: (id) =>
      enqueueTask(async () => {
        const photoIds = await database.write((connection) => deleteDraft(connection, id));
        await photoFiles.deletePhotoFiles(photoIds);
      }),
  };
};
