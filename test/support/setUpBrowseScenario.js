import { act } from '@testing-library/react-native';

import { navigateTo, setUpAppScenario } from './renderApp';

/** Extends `setUpAppScenario` with the server's rows and a launch on a given route. */
export const setUpBrowseScenario = () => {
  const scenario = setUpAppScenario();

  scenario.createRow = (entity, fields) =>
    scenario.server.createRow(scenario.orgId, entity, fields);
  scenario.updateRow = (entity, id, changes) =>
    scenario.server.updateRow(scenario.orgId, entity, id, changes);
  scenario.listRows = (entity) => scenario.server.listRows(scenario.orgId, entity);
  scenario.createEvidence = (fields) =>
    scenario.createRow('evidence', { eventId: scenario.eventId, ...fields });

  scenario.sync = () => act(async () => scenario.getState().workspace.sync.syncNow());

  /** Launches the app on `routeName`, with the scenario's project and event as params. */
  scenario.openRoute = async (routeName, options) => {
    await scenario.renderApp(options);
    await navigateTo(routeName, { projectId: scenario.projectId, eventId: scenario.eventId });
  };

  return scenario;
};
