// The properties that must hold once the faults have ended and the devices are idle.

import { isDeepStrictEqual } from 'node:util';

import { pickFields } from '../../services/database/entities';
import { computeSha256 } from '../support/createMemoryAdapters';
import { listRecords } from './records';

const listSavedUnsentItems = async ({ workspace }) =>
  (await workspace.unsent.listUnsent()).filter((item) => item.entity !== 'draft');

const listErrorIds = async (device) =>
  (await listSavedUnsentItems(device))
    .filter((item) => item.syncState === 'error')
    .map(({ id }) => id);

const compareRows = (label, localRows, serverRows, excludedIds) => {
  const ids = new Set([...localRows, ...serverRows].map(({ id }) => id));
  return [...ids]
    .filter((id) => !excludedIds.includes(id))
    .flatMap((id) => {
      // A background job sets `hasVariants` at any time.
      const { hasVariants, ...serverRow } = serverRows.find((row) => row.id === id) ?? { id: null };
      const localRow = pickFields(localRows.find((row) => row.id === id) ?? {}, [
        'id',
        ...Object.keys(serverRow),
      ]);
      return isDeepStrictEqual(localRow, serverRow) ? [] : [{ label, localRow, serverRow }];
    });
};

const isLaterInFinding = (record, other) =>
  record.findingId === other.findingId &&
  (record.inspectionOrder - other.inspectionOrder || record.id.localeCompare(other.id)) > 0;

/** The open findings, which SQLite triggers maintain, are those whose latest record is open. */
const listWrongOpenFindings = async ({ index, workspace: { findings } }, projectId, allRecords) => {
  const records = allRecords.filter((record) => !record.deleted);
  const expectedIds = records
    .filter((record) => record.status === 'open')
    .filter((record) => !records.some((other) => isLaterInFinding(other, record)))
    .map(({ id }) => id)
    .sort();
  const { items } = await findings.listOpenFindings(projectId, { limit: 1_000 });
  const { openCount } = await findings.countOpenFindings(projectId, '2026-01-09');
  const listedIds = items.map(({ id }) => id).sort();
  return isDeepStrictEqual(listedIds, expectedIds) && openCount === expectedIds.length
    ? []
    : [{ label: `device ${index} has wrong open findings`, listedIds, openCount, expectedIds }];
};

/** A project member's rows equal the server's, except those that are visibly in error. */
const listDisagreements = async (simulation, device, rows) => {
  const project = simulation.getProject();
  if (!project.memberIds.includes(device.userId)) {
    return [];
  }
  const label = `device ${device.index} differs from the server`;
  const errorIds = await listErrorIds(device);
  const records = await listRecords(simulation, device);
  const details = await Promise.all(records.map(({ id }) => device.getEvidence(id)));
  const isComparable = (row) => !row.deleted && !errorIds.includes(row.evidenceId);
  const localPhotos = details.flatMap((detail) => detail.photos).filter(isComparable);
  const localHistory = details.flatMap((detail) => detail.history);
  return [
    ...compareRows(label, [await device.workspace.projects.getProject(project.id)], [project], []),
    ...compareRows(
      label,
      await device.workspace.events.listEvents(project.id),
      rows.events,
      errorIds,
    ),
    ...compareRows(label, records, rows.evidence, errorIds),
    ...compareRows(label, localPhotos, rows.photos.filter(isComparable), []),
    ...compareRows(label, localHistory, rows.auditEntries, []),
    ...(await listWrongOpenFindings(device, project.id, records)),
  ];
};

const listPendingItems = async (device) =>
  (await listSavedUnsentItems(device))
    .filter((item) => item.syncState === 'pending')
    .map((item) => ({ label: `device ${device.index} has not sent`, item }));

/** Every saved title is current, in the history, or on a record that is visibly in error. */
const listLostEdits = (simulation, rows, errorIdsByDevice) => {
  const serverTitles = new Set([
    ...rows.evidence.map((row) => row.title),
    ...rows.auditEntries.flatMap(({ diff }) => [diff.title?.before, diff.title?.after]),
  ]);
  return simulation.saves
    .filter(({ title }) => title && !serverTitles.has(title))
    .filter(({ deviceIndex, evidenceId }) => !errorIdsByDevice[deviceIndex].includes(evidenceId))
    .map((save) => ({ label: 'lost edit', save }));
};

/** Every saved photo is on the server with its hash, or in error with its file on the device. */
/** A photo must still be listed by its record, unless a user has removed it. */
const findLocalPath = async (simulation, { deviceIndex, evidenceId, photoId }) => {
  const { adapters, getEvidence } = simulation.devices[deviceIndex];
  const isRemoved = simulation.photoEdits.some(
    (edit) => edit.photoId === photoId && edit.change?.field === 'deleted',
  );
  return isRemoved
    ? adapters.files.listPaths().find((path) => path.endsWith(`/${photoId}-original.jpg`))
    : (await getEvidence(evidenceId)).photos.find(({ id }) => id === photoId)?.localPath;
};

const listLostPhotos = async (simulation, rows, errorIdsByDevice) => {
  const violations = [];
  for (const photo of simulation.photos) {
    const { deviceIndex, evidenceId, photoId, sha256 } = photo;
    const { adapters } = simulation.devices[deviceIndex];
    let bytes = '';
    if (rows.photos.some((row) => row.id === photoId && row.uploadedAt)) {
      bytes = await simulation.adminClient.downloadOriginal(photoId);
    } else if (errorIdsByDevice[deviceIndex].includes(evidenceId)) {
      const localPath = await findLocalPath(simulation, photo);
      bytes = localPath ? await adapters.files.readBytes(localPath) : '';
    }
    if (computeSha256(bytes) !== sha256) {
      violations.push({ label: 'lost photo', photo });
    }
  }
  return violations;
};

/** Every saved caption, markup and removal is in the history, or on a record that is in error. */
const listLostPhotoEdits = (simulation, rows, errorIdsByDevice) => {
  const isInHistory = ({ photoId, change: { field, value } }) =>
    rows.auditEntries.some(
      (entry) => entry.photoId === photoId && isDeepStrictEqual(entry.diff[field]?.after, value),
    );
  return simulation.photoEdits
    .filter((edit) => edit.change && !isInHistory(edit))
    .filter(({ deviceIndex, evidenceId }) => !errorIdsByDevice[deviceIndex].includes(evidenceId))
    .map((edit) => ({ label: 'lost photo edit', edit }));
};

/** Each accepted follow-up and re-inspection keeps its link, and continues the earlier finding. */
const listBrokenLinks = (simulation, rows) => {
  const findRow = (id) => [...rows.events, ...rows.evidence].find((row) => row.id === id);
  const isLinked = (row, previous) =>
    row.previousEventId === previous.id ||
    (row.previousEvidenceId === previous.id &&
      row.findingId === previous.findingId &&
      row.inspectionOrder > previous.inspectionOrder);
  return simulation.links
    .map(({ id, previousId }) => ({ row: findRow(id), previous: findRow(previousId) }))
    .filter(({ row, previous }) => row && !(previous && isLinked(row, previous)))
    .map((link) => ({ label: 'broken link', ...link }));
};

/** No save is applied twice, and a row that one device alone wrote has no conflict. */
const compareHistory = (saves, entries) => {
  const hasOneWriter = new Set(saves.map((save) => save.deviceIndex)).size === 1;
  const isValid =
    entries.length <= saves.length && !(hasOneWriter && entries.some((entry) => entry.isConflict));
  return isValid ? [] : [{ label: 'duplicate edit or false conflict', saves, entries }];
};

const listDuplicates = (simulation, rows) => [
  ...rows.evidence.flatMap(({ id }) =>
    compareHistory(
      simulation.saves.filter((save) => save.evidenceId === id),
      rows.auditEntries.filter((entry) => entry.evidenceId === id && !entry.photoId),
    ),
  ),
  ...rows.photos.flatMap(({ id }) =>
    compareHistory(
      simulation.photoEdits.filter((edit) => edit.photoId === id),
      rows.auditEntries.filter((entry) => entry.photoId === id && entry.action !== 'create'),
    ),
  ),
  ...rows.photos.flatMap(({ id }) => {
    const entries = rows.auditEntries.filter(
      (entry) => entry.photoId === id && entry.action === 'create',
    );
    const isValid = entries.length === 1 && simulation.photos.some(({ photoId }) => photoId === id);
    return isValid ? [] : [{ label: 'duplicate photo', entries }];
  }),
];

export const listViolations = async (simulation) => {
  const rows = await simulation.adminClient.readRows();
  const errorIdsByDevice = await simulation.runOnAllDevices(listErrorIds);
  const deviceViolations = await simulation.runOnAllDevices(async (device) => [
    ...device.adapters.crashReporter.errors,
    ...device.proxy.serverErrors,
    ...(await listPendingItems(device)),
    ...(await listDisagreements(simulation, device, rows)),
  ]);
  return [
    ...deviceViolations.flat(),
    ...listLostEdits(simulation, rows, errorIdsByDevice),
    ...(await listLostPhotos(simulation, rows, errorIdsByDevice)),
    ...listLostPhotoEdits(simulation, rows, errorIdsByDevice),
    ...listBrokenLinks(simulation, rows),
    ...listDuplicates(simulation, rows),
  ];
};

/** Lists the queued, refused and failed items of all devices. */
export const listUnsentItems = async (simulation) =>
  (await simulation.runOnAllDevices(listSavedUnsentItems)).flat();
