import sharp from 'sharp';

import { computeSha256 } from '../support/createMemoryAdapters';
import { orgId } from './createOffice';
import { DEVICE_ROLES } from './createWorld';

const selectItem = (items, choice) => items[choice % items.length];

const listEvents = (world, device) => device.workspace.events.listEvents(world.getProject().id);

/** Lists the device's records, deleted ones included. */
export const listRecords = async (world, device) => {
  const records = [];
  for (const event of await listEvents(world, device)) {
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
const listEditableRecords = async (world, device) => {
  const isLead = DEVICE_ROLES[device.index] === 'lead';
  const records = await listRecords(world, device);
  return records.filter((record) => isLead || record.authorId === device.userId);
};

const withRecord = (action) => async (world, device, step) => {
  const record = selectItem(await listEditableRecords(world, device), step.choice);
  return record && action(world, device, step, record);
};

const createJpeg = (shade) =>
  sharp({ create: { width: 16, height: 12, channels: 3, background: { r: shade, g: 90, b: 60 } } })
    .jpeg()
    .toBuffer();

/** Adds photos to an open draft, saves it, and records the save. */
const saveDraft = async (world, device, evidenceId, { title, photoCount }) => {
  const photos = [];
  for (let index = 0; index < photoCount; index += 1) {
    const bytes = await createJpeg((world.photos.length + index) * 4);
    const photoId = await device.addPhoto(evidenceId, bytes);
    photos.push({ deviceIndex: device.index, evidenceId, photoId, sha256: computeSha256(bytes) });
  }
  await device.workspace.drafts.saveDraft(evidenceId, { title });
  world.photos.push(...photos);
  world.saves.push({ deviceIndex: device.index, evidenceId, title });
};

const createTitle = (device, step) => `Step ${step.index} on device ${device.index}`;

const captureRecord = async (world, device, step) => {
  const event = selectItem(await listEvents(world, device), step.choice);
  if (event) {
    const { id } = await device.workspace.drafts.openDraft({ eventId: event.id });
    await saveDraft(world, device, id, { ...step, title: createTitle(device, step) });
  }
};

const editRecord = async (world, device, step, { id }) => {
  await device.workspace.drafts.openDraft({ evidenceId: id });
  await saveDraft(world, device, id, { ...step, title: createTitle(device, step) });
};

const editOnAllDevices = async (world, _, step, record) => {
  for (const device of world.devices) {
    if ((await listEditableRecords(world, device)).some(({ id }) => id === record.id)) {
      await editRecord(world, device, step, record);
    }
  }
};

const getLead = (world) => world.devices[DEVICE_ROLES.indexOf('lead')];

/** Each action takes the world, the acting device and the step, and has a relative frequency. */
export const ACTIONS = {
  captureRecord: [6, captureRecord],
  editRecord: [6, withRecord(editRecord)],
  editEverywhere: [4, withRecord(editOnAllDevices)],

  captureEverywhere: [
    2,
    // Every device finishes its save before a failure ends the step.
    async (world, _, step) => {
      const captures = world.devices.map((device) => captureRecord(world, device, step));
      await Promise.allSettled(captures);
      await Promise.all(captures);
    },
  ],

  // Leaves a draft that a later edit saves, based on a version that may be stale by then.
  beginEdit: [
    2,
    withRecord(async (world, { workspace: { drafts } }, step, { id }) => {
      await drafts.openDraft({ evidenceId: id });
      await drafts.updateDraft(id, { description: `Typed in step ${step.index}` });
    }),
  ],

  toggleDeleted: [
    2,
    withRecord(async (world, device, step, { id, deleted }) => {
      await device.workspace.evidence.updateEvidence(id, { deleted: !deleted });
      world.saves.push({ deviceIndex: device.index, evidenceId: id });
    }),
  ],

  applyLocalVersion: [
    2,
    async (world, device) => {
      const record = (await listRecords(world, device)).find(({ hasConflict }) => hasConflict);
      if (record) {
        await device.workspace.conflicts.applyLocalVersion(record.id);
        world.saves.push({ deviceIndex: device.index, evidenceId: record.id });
      }
    },
  ],

  moveRefusedRecord: [
    2,
    async (world, { workspace }, step) => {
      const item = (await workspace.unsent.listUnsent()).find(({ canMove }) => canMove);
      const event = selectItem(await workspace.events.listOpenEvents(orgId), step.choice);
      return item && event && workspace.unsent.moveEvidence(item.id, event.id);
    },
  ],

  createEvent: [
    1,
    (world) =>
      getLead(world).workspace.events.createEvent(world.getProject().id, {
        title: 'Extra visit',
        startDate: '2026-01-09',
      }),
  ],

  toggleEventStatus: [
    3,
    async (world, _, step) => {
      const event = selectItem(await listEvents(world, getLead(world)), step.choice);
      const status = event?.status === 'open' ? 'closed' : 'open';
      return event && getLead(world).workspace.events.updateEvent(event.id, { status });
    },
  ],

  toggleArchived: [
    1,
    (world) =>
      world.updateProject({
        status: world.getProject().status === 'active' ? 'archived' : 'active',
      }),
  ],

  toggleProjectMember: [
    2,
    (world, { userId }) => {
      const { memberIds } = world.getProject();
      const otherIds = memberIds.filter((id) => id !== userId);
      return world.updateProject({
        memberIds: memberIds.includes(userId) ? otherIds : [...otherIds, userId],
      });
    },
  ],

  toggleViewerProfile: [
    1,
    (world, device) => device !== getLead(world) && world.toggleViewerProfile(device.userId),
  ],

  setOnline: [
    4,
    (world, device, { choice }) => {
      device.proxy.setOnline(choice % 2 === 0);
      device.adapters.network.setOnline(choice % 2 === 0);
    },
  ],

  // The user edits again while the outcome of their last save is unknown.
  editAfterLostResponse: [
    3,
    withRecord(async (world, device, step, record) => {
      await device.waitUntilIdle();
      device.proxy.addFaults(['lostResponse']);
      await editRecord(world, device, { ...step, index: `${step.index}a` }, record);
      await device.waitUntilIdle();
      await editRecord(world, device, step, record);
    }),
  ],

  addFaults: [6, (world, device, { faults }) => device.proxy.addFaults(faults)],

  restart: [
    2,
    async (world, device) => {
      await device.restart();
      device.workspace.sync.start([orgId]);
    },
  ],

  advanceClock: [2, (world, device) => device.clock.advance(600_000)],

  notifyAll: [4, (world) => world.devices.forEach((device) => device.notifyChange())],
};
