import { randomUUID } from 'node:crypto';

import { pickData } from '../../../services/database/entities';
import { applyMutation, getRow, listRows } from './mutations';

const DEFAULT_DATA = {
  project: { name: 'Riverside Depot', status: 'active', memberIds: [] },
  event: {
    title: 'Retaining wall survey',
    startDate: '2026-01-08',
    status: 'open',
    assigneeIds: [],
  },
  evidence: {
    title: 'Vertical crack at bay 3',
    description: '',
    capturedAt: '2026-01-08T10:42:00Z',
    locationSource: 'none',
    aiImproved: false,
    deleted: false,
  },
};

const copyData = ({ changeSequence, rows, storedResults, photoFiles }) => ({
  changeSequence,
  rows: Object.fromEntries(Object.entries(rows).map(([entity, map]) => [entity, new Map(map)])),
  storedResults: new Map(storedResults),
  photoFiles: new Map(photoFiles),
});

/** Reads and writes the fake server's rows directly, as another user's device would. */
export const createRecordControls = ({ organizations }) => {
  const sendMutation = (orgId, userId, mutation) => {
    const organization = organizations.get(orgId);
    const authorId = userId ?? organization.members[0].userId;
    const result = applyMutation(organization, authorId, { mutationId: randomUUID(), ...mutation });
    if (result.status !== 200) {
      throw new Error(`${mutation.entity} ${mutation.id} was refused with ${result.code}`);
    }
    return result.row;
  };

  return {
    /** Creates a project, event or evidence row as `userId`, by default the first member. */
    createRow: (orgId, entity, fields, userId) =>
      sendMutation(orgId, userId, {
        entity,
        id: randomUUID(),
        baseVersion: 0,
        data: pickData(entity, { ...DEFAULT_DATA[entity], ...fields }),
      }),

    updateRow: (orgId, entity, id, changes, userId) => {
      const row = getRow(organizations.get(orgId), entity, id);
      const data = pickData(entity, { ...row, ...changes });
      return sendMutation(orgId, userId, { entity, id, baseVersion: row.version, data });
    },

    getRow: (orgId, entity, id) => getRow(organizations.get(orgId), entity, id),

    /** `entity` can also be `auditEntry`. */
    listRows: (orgId, entity) => listRows(organizations.get(orgId), entity),

    getPhotoBytes: (orgId, photoId) => organizations.get(orgId).photoFiles.get(photoId),

    /** Copies an organization's rows and files. The returned function restores them in a new epoch. */
    createBackup: (orgId) => {
      const organization = organizations.get(orgId);
      const backup = copyData(organization);
      return () => Object.assign(organization, copyData(backup), { epoch: organization.epoch + 1 });
    },
  };
};
