import sharp from 'sharp';

import { computeSha256 } from '../support/createMemoryAdapters';
import { orgId } from './createAdminClient';
import { DEVICE_ROLES } from './createSimulation';

const selectItem = (items, choice) => items[choice % items.length];

const listEvents = (simulation, device) =>
  device.workspace.events.listEvents(simulation.getProject().id);

/** Lists the device's records, deleted ones included. */
export const listRecords = async (simulation, device) => {
  const records = [];
  for (const event of await listEvents(simulation, device)) {
    for (const deleted of [false, true]) {
      const page = await device.workspace.evidence.listEvidence(event.id, {
        deleted,
        limit: 1_000,
      });
      records.push(...page.items);
    }
  }
  return records;
};

/** Lists the records that the user can edit when they have their full access. */
const listEditableRecords = async (simulation, device) => {
  const isLead = DEVICE_ROLES[device.index] === 'lead';
  const records = await listRecords(simulation, device);
  return records.filter((record) => isLead || record.authorId === device.userId);
};

const createRecordAction = (action) => async (simulation, device, step) => {
  const record = selectItem(await listEditableRecords(simulation, device), step.choice);
  return record && action(simulation, device, step, record);
};

const createJpeg = (shade) =>
  sharp({ create: { width: 16, height: 12, channels: 3, background: { r: shade, g: 90, b: 60 } } })
    .jpeg()
    .toBuffer();

/** Adds photos to an open draft, saves it, and records the save. */
const saveDraft = async (simulation, device, evidenceId, { title, photoCount }) => {
  const photos = [];
  for (let index = 0; index < photoCount; index += 1) {
    const bytes = await createJpeg((simulation.photos.length + index) * 4);
    const photoId = await device.addPhoto(evidenceId, bytes);
    photos.push({ deviceIndex: device.index, evidenceId, photoId, sha256: computeSha256(bytes) });
  }
  await device.workspace.drafts.saveDraft(evidenceId, { title });
  simulation.photos.push(...photos);
  simulation.saves.push({ deviceIndex: device.index, evidenceId, title });
};

const createTitle = (device, step) => `Step ${step.index} on device ${device.index}`;

const captureRecord = async (simulation, device, step) => {
  const event = selectItem(await listEvents(simulation, device), step.choice);
  if (event) {
    const { id } = await device.workspace.drafts.openDraft({ eventId: event.id });
    await saveDraft(simulation, device, id, { ...step, title: createTitle(device, step) });
  }
};

const editRecord = async (simulation, device, step, { id }) => {
  await device.workspace.drafts.openDraft({ evidenceId: id });
  await saveDraft(simulation, device, id, { ...step, title: createTitle(device, step) });
};

const editOnAllDevices = async (simulation, _, step, record) => {
  for (const device of simulation.devices) {
    if ((await listEditableRecords(simulation, device)).some(({ id }) => id === record.id)) {
      await editRecord(simulation, device, step, record);
    }
  }
};

const getLead = (simulation) => simulation.devices[DEVICE_ROLES.indexOf('lead')];

/** Each action takes the simulation, the acting device and the step, and has a relative frequency. */
export const ACTIONS = {
  captureRecord: [6, captureRecord],
  editRecord: [6, createRecordAction(editRecord)],
  editOnAllDevices: [4, createRecordAction(editOnAllDevices)],

  captureOnAllDevices: [
    2,
    // Every device finishes its save before a failure ends the step.
    async (simulation, _, step) => {
      const captures = simulation.devices.map((device) => captureRecord(simulation, device, step));
      await Promise.allSettled(captures);
      await Promise.all(captures);
    },
  ],

  // Leaves a draft that a later edit saves, based on a version that may be stale by then.
  beginEdit: [
    2,
    createRecordAction(async (simulation, { workspace: { drafts } }, step, { id }) => {
      await drafts.openDraft({ evidenceId: id });
      await drafts.updateDraft(id, { description: `Typed in step ${step.index}` });
    }),
  ],

  toggleDeleted: [
    2,
    createRecordAction(async (simulation, device, step, { id, deleted }) => {
      await device.workspace.evidence.updateEvidence(id, { deleted: !deleted });
      simulation.saves.push({ deviceIndex: device.index, evidenceId: id });
    }),
  ],

  applyLocalVersion: [
    2,
    async (simulation, device) => {
      const record = (await listRecords(simulation, device)).find(({ hasConflict }) => hasConflict);
      if (record) {
        await device.workspace.conflicts.applyLocalVersion(record.id);
        simulation.saves.push({ deviceIndex: device.index, evidenceId: record.id });
      }
    },
  ],

  moveRefusedRecord: [
    2,
    async (simulation, { workspace }, step) => {
      const item = (await workspace.unsent.listUnsent()).find(({ canMove }) => canMove);
      const event = selectItem(await workspace.events.listOpenEvents(orgId), step.choice);
      return item && event && workspace.unsent.moveEvidence(item.id, event.id);
    },
  ],

  createEvent: [
    1,
    (simulation) =>
      getLead(simulation).workspace.events.createEvent(simulation.getProject().id, {
        title: 'Extra visit',
        startDate: '2026-01-09',
      }),
  ],

  toggleEventStatus: [
    3,
    async (simulation, _, step) => {
      const event = selectItem(await listEvents(simulation, getLead(simulation)), step.choice);
      const status = event?.status === 'open' ? 'closed' : 'open';
      return event && getLead(simulation).workspace.events.updateEvent(event.id, { status });
    },
  ],

  toggleArchived: [
    1,
    (simulation) =>
      simulation.updateProject({
        status: simulation.getProject().status === 'active' ? 'archived' : 'active',
      }),
  ],

  toggleProjectMember: [
    2,
    (simulation, { userId }) => {
      const { memberIds } = simulation.getProject();
      const otherIds = memberIds.filter((id) => id !== userId);
      return simulation.updateProject({
        memberIds: memberIds.includes(userId) ? otherIds : [...otherIds, userId],
      });
    },
  ],

  toggleViewerProfile: [
    1,
    (simulation, device) =>
      device !== getLead(simulation) && simulation.toggleViewerProfile(device.userId),
  ],

  setOnline: [
    4,
    (simulation, device, { choice }) => {
      device.proxy.setOnline(choice % 2 === 0);
      device.adapters.network.setOnline(choice % 2 === 0);
    },
  ],

  // The user edits again while the outcome of their last save is unknown.
  editAfterLostResponse: [
    3,
    createRecordAction(async (simulation, device, step, record) => {
      await device.waitUntilIdle();
      device.proxy.addFaults(['lostResponse']);
      await editRecord(simulation, device, { ...step, index: `${step.index}a` }, record);
      await device.waitUntilIdle();
      await editRecord(simulation, device, step, record);
    }),
  ],

  addFaults: [6, (simulation, device, { faults }) => device.proxy.addFaults(faults)],

  restart: [
    2,
    async (simulation, device) => {
      await device.restart();
      device.workspace.sync.start([orgId]);
    },
  ],

  advanceClock: [2, (simulation, device) => device.clock.advance(600_000)],

  notifyAll: [4, (simulation) => simulation.devices.forEach((device) => device.notifyChange())],
};
