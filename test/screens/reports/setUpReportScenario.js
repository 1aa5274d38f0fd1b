import { EMPTY_FILTERS } from '../../../utils/reports';
import { navigateTo, setUpAppScenario } from '../../support/renderApp';

/** Extends `setUpAppScenario` with one high-severity record in the event, and report helpers. */
export const setUpReportScenario = () => {
  const scenario = setUpAppScenario();

  /** Returns the server's row of a finished report of the event, with `changes` applied. */
  scenario.createServerReport = (changes) => {
    const { administrator: user, orgId, eventId } = scenario;
    const body = { eventId, format: 'pdf', filters: EMPTY_FILTERS };
    const report = scenario.server.routes['POST /reports']({ user, orgId, body });
    return Object.assign(report, { status: 'done', byteSize: 2_440_000 }, changes);
  };

  scenario.openExport = async (user = scenario.administrator) => {
    await scenario.renderApp({ user });
    await navigateTo('Export', { eventId: scenario.eventId });
  };

  beforeEach(() => {
    const { server, orgId, eventId } = scenario;
    server.createRow(orgId, 'evidence', { eventId, severity: 'high' });
  });

  return scenario;
};
