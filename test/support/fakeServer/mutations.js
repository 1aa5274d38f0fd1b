import { randomUUID } from 'node:crypto';

import { listChangedFields, pickData } from '../../../services/database/entities';
import { computeFindingFields } from '../../../utils/findings';
import { MAX_PHOTOS_PER_RECORD } from '../../../utils/limits';
import { getDenialCode } from '../../../utils/permissions';
import { findProfile } from './accounts';
import { FakeApiError, requireValue } from './FakeApiError';

const PARENTS = {
  event: { entity: 'project', field: 'projectId' },
  evidence: { entity: 'event', field: 'eventId' },
  photo: { entity: 'evidence', field: 'evidenceId' },
};

export const getActor = (organization, userId) => ({
  userId,
  permissions: findProfile(organization, userId).permissions,
});

export const getRow = (organization, entity, id) => organization.rows[entity].get(id)?.row;

export const listRows = (organization, entity) =>
  [...organization.rows[entity].values()].map(({ row }) => row);

/** Stores a row under the organization's next change sequence number. */
export const writeRow = (organization, entity, row) => {
  organization.changeSequence += 1;
  organization.rows[entity].set(row.id, { entity, row, sequence: organization.changeSequence });
  return row;
};

/** Returns `{ project, event, evidence }`, as far as the row has them. */
const findAncestors = (organization, entity, row) => {
  const parent = PARENTS[entity];
  if (!parent) {
    return {};
  }
  const parentRow = getRow(organization, parent.entity, row[parent.field]);
  requireValue(parentRow, 'parent_missing');
  return { ...findAncestors(organization, parent.entity, parentRow), [parent.entity]: parentRow };
};

const getAction = (entity, current, data) => {
  if (!current) {
    return `${entity}.create`;
  }
  if (entity === 'evidence' && data.deleted !== current.deleted) {
    return 'evidence.delete';
  }
  return entity === 'photo' ? 'evidence.edit' : `${entity}.edit`;
};

/** Returns the row that a new event or record follows up, which must be in the same project. */
const findPreviousRow = (organization, { entity, data }, project) => {
  const previousId = data.previousEventId ?? data.previousEvidenceId;
  const previous = getRow(organization, entity, previousId);
  requireValue(!previousId || previous?.projectId === project.id, 'parent_missing');
  return previous;
};

const createServerFields = (organization, mutation, { project, evidence }, userId) => {
  const { entity, id, data } = mutation;
  const previous = findPreviousRow(organization, mutation, project);
  if (entity === 'photo') {
    const siblings = listRows(organization, 'photo').filter(
      (photo) => photo.evidenceId === evidence.id && !photo.deleted,
    );
    requireValue(siblings.length < MAX_PHOTOS_PER_RECORD, 'limit_exceeded');
    return { projectId: project.id, uploadedAt: null, hasVariants: false };
  }
  if (entity === 'evidence') {
    const siblings = listRows(organization, entity).filter((row) => row.projectId === project.id);
    return {
      projectId: project.id,
      authorId: userId,
      ...computeFindingFields({ ...data, id }, previous),
      recordNumber: siblings.length + 1,
      receivedAt: new Date().toISOString(),
    };
  }
  return entity === 'project' ? { createdBy: userId } : {};
};

const writeAuditEntry = (organization, { entity, data }, row, entry) => {
  if (entity === 'evidence' || entity === 'photo') {
    const changedFields = entry.action === 'create' ? [] : listChangedFields(entity, row, data);
    writeRow(organization, 'auditEntry', {
      id: randomUUID(),
      orgId: row.orgId,
      projectId: row.projectId,
      evidenceId: row.evidenceId ?? row.id,
      photoId: entity === 'photo' ? row.id : null,
      at: new Date().toISOString(),
      isConflict: false,
      diff: Object.fromEntries(
        changedFields.map((name) => [name, { before: row[name], after: data[name] }]),
      ),
      ...entry,
    });
  }
};

const getAuditAction = (current, data) => {
  if (!current) {
    return 'create';
  }
  if (current.deleted === data.deleted) {
    return 'edit';
  }
  return data.deleted ? 'delete' : 'restore';
};

const executeMutation = (organization, userId, mutation) => {
  const { entity, id, baseVersion, data } = mutation;
  const current = getRow(organization, entity, id);
  requireValue(current || baseVersion === 0, 'permission_denied');
  requireValue(!/\\u0000|\\ud[89a-f]/.test(JSON.stringify(data)), 'validation_failed');

  const target = { ...findAncestors(organization, entity, data), [entity]: current };
  const action = getAction(entity, current, data);
  const denialCode = getDenialCode(getActor(organization, userId), action, target);
  requireValue(denialCode === null, denialCode);

  if (current && current.version !== baseVersion) {
    writeAuditEntry(organization, mutation, current, { userId, action: 'edit', isConflict: true });
    return { status: 409, code: 'version_conflict', row: current };
  }
  const row = writeRow(organization, entity, {
    ...(current ?? createServerFields(organization, mutation, target, userId)),
    ...pickData(entity, data),
    ...(entity !== 'photo' && { updatedAt: new Date().toISOString() }),
    id,
    orgId: organization.settings.id,
    version: baseVersion + 1,
  });
  const auditEntry = { userId, action: getAuditAction(current, data) };
  writeAuditEntry(organization, mutation, current ?? row, auditEntry);
  if (data.aiOriginalText) {
    const diff = { description: { before: data.aiOriginalText, after: data.description } };
    writeAuditEntry(organization, mutation, row, { userId, action: 'aiAccept', diff });
  }
  return { status: 200, code: null, row };
};

/** Applies one mutation and returns its result. Results 200 and 409 are stored and replayed. */
export const applyMutation = (organization, userId, mutation) => {
  const { mutationId } = mutation;
  const { storedResults } = organization;
  try {
    if (!storedResults.has(mutationId)) {
      storedResults.set(mutationId, executeMutation(organization, userId, mutation));
    }
    return { mutationId, ...storedResults.get(mutationId) };
  } catch (error) {
    if (error instanceof FakeApiError) {
      return { mutationId, status: error.status, code: error.code, row: null };
    }
    throw error;
  }
};
