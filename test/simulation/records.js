// Reads and saves records through a device's workspace, as the screens do.

import sharp from 'sharp';

import { computeSha256 } from '../support/createMemoryAdapters';
import { DEVICE_ROLES } from './createSimulation';

export const selectItem = (items, choice) => items[choice % items.length];

export const listEvents = (simulation, device) =>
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

/** Returns an action that passes `action` one of the device's editable records, if there is one. */
export const createRecordAction =
  (action, isEligible = () => true) =>
  async (simulation, device, step) => {
    const records = await listEditableRecords(simulation, device);
    const record = selectItem(records.filter(isEligible), step.choice);
    return record && action(simulation, device, step, record);
  };

/** Returns a record action that runs `action` on every device that can edit the record. */
export const repeatOnAllDevices = (action) => async (simulation, _, step, record) => {
  for (const device of simulation.devices) {
    if ((await listEditableRecords(simulation, device)).some(({ id }) => id === record.id)) {
      await action(simulation, device, step, record);
    }
  }
};

/** Returns a record action that edits again while the outcome of the last save is unknown. */
export const repeatAfterLostResponse = (action) => async (simulation, device, step, record) => {
  await device.waitUntilIdle();
  device.proxy.addFaults(['lostResponse']);
  await action(simulation, device, { ...step, index: `${step.index}a` }, record);
  await device.waitUntilIdle();
  await action(simulation, device, step, record);
};

/** Returns a text that no other save of this seed has. */
export const createUniqueText = (device, step) => `Step ${step.index} on device ${device.index}`;

const createJpeg = (shade) =>
  sharp({ create: { width: 16, height: 12, channels: 3, background: { r: shade, g: 90, b: 60 } } })
    .jpeg()
    .toBuffer();

/** Gives an open draft a unique title and `step.photoCount` photos, saves it, and records the save. */
export const saveDraft = async (simulation, device, step, evidenceId, fields) => {
  const title = createUniqueText(device, step);
  const photos = [];
  for (let index = 0; index < step.photoCount; index += 1) {
    const bytes = await createJpeg((simulation.photos.length + index) * 4);
    const photoId = await device.addPhoto(evidenceId, bytes);
    photos.push({ deviceIndex: device.index, evidenceId, photoId, sha256: computeSha256(bytes) });
  }
  await device.workspace.drafts.saveDraft(evidenceId, { ...fields, title });
  simulation.photos.push(...photos);
  simulation.saves.push({ deviceIndex: device.index, evidenceId, title });
};
