import { FINDING_STATUSES } from '../../utils/findings';
import { orgId } from './createAdminClient';
import { DEVICE_ROLES } from './createSimulation';
import { PHOTO_ACTIONS } from './photoActions';
import {
  createRecordAction,
  listEvents,
  listRecords,
  repeatAfterLostResponse,
  repeatOnAllDevices,
  saveDraft,
  selectItem,
} from './records';

const captureRecord = async (simulation, device, step) => {
  const event = selectItem(await listEvents(simulation, device), step.choice);
  if (event) {
    const { id } = await device.workspace.drafts.openDraft({ eventId: event.id });
    await saveDraft(simulation, device, step, id);
  }
};

const editRecord = async (simulation, device, step, { id }) => {
  await device.workspace.drafts.openDraft({ evidenceId: id });
  await saveDraft(simulation, device, step, id);
};

/** Re-inspects a record of an earlier event, which may itself be unsent or refused. */
const reinspectRecord = async (simulation, device, step) => {
  const events = await listEvents(simulation, device);
  const findFollowUp = ({ eventId }) => events.find((event) => event.previousEventId === eventId);
  const records = (await listRecords(simulation, device)).filter(findFollowUp);
  const previous = selectItem(records, step.choice);
  if (previous) {
    const { id } = await device.workspace.drafts.openDraft({
      eventId: findFollowUp(previous).id,
      previousEvidenceId: previous.id,
    });
    const status = selectItem(FINDING_STATUSES, step.index);
    await saveDraft(simulation, device, step, id, { status });
    simulation.links.push({ id, previousId: previous.id });
  }
};

const getLead = (simulation) => simulation.devices[DEVICE_ROLES.indexOf('lead')];

/** Each action takes the simulation, the acting device and the step, and has a relative frequency. */
export const ACTIONS = {
  captureRecord: [6, captureRecord],
  editRecord: [6, createRecordAction(editRecord)],
  editOnAllDevices: [4, createRecordAction(repeatOnAllDevices(editRecord))],
  editAfterLostResponse: [3, createRecordAction(repeatAfterLostResponse(editRecord))],
  reinspectRecord: [5, reinspectRecord],
  ...PHOTO_ACTIONS,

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

  startFollowUp: [
    2,
    async (simulation, _, step) => {
      const lead = getLead(simulation);
      const previous = selectItem(await listEvents(simulation, lead), step.choice);
      if (previous) {
        const id = await lead.workspace.events.createEvent(previous.projectId, {
          title: 'Extra visit',
          startDate: '2026-01-09',
          previousEventId: previous.id,
        });
        simulation.links.push({ id, previousId: previous.id });
      }
    },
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
