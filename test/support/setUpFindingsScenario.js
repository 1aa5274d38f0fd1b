import { setUpSyncScenario } from './setUpSyncScenario';

/** Returns the titles of a page's items. */
export const listTitles = ({ items }) => items.map((item) => item.title);

/** Extends `setUpSyncScenario` with findings, follow-up events and re-inspections. */
export const setUpFindingsScenario = () => {
  const scenario = setUpSyncScenario();

  scenario.getFindings = () => scenario.device.workspace.findings;

  scenario.createFinding = (fields) =>
    scenario.createServerRow('evidence', { eventId: scenario.eventId, ...fields });

  scenario.createFollowUp = (previousEventId = scenario.eventId) =>
    scenario.createServerRow('event', { projectId: scenario.projectId, previousEventId });

  /** Saves a re-inspection of `record` in `event`, and resolves with its id. */
  scenario.saveReinspection = async (record, event, fields, device = scenario.device) => {
    const { drafts } = device.workspace;
    const draft = await drafts.openDraft({ eventId: event.id, previousEvidenceId: record.id });
    return drafts.saveDraft(draft.id, fields);
  };

  scenario.getFindingStatus = async (record, device = scenario.device) =>
    (await device.getEvidence(record.id)).findingStatus;

  return scenario;
};
