import { registerAccount, seedSingleRecord } from '../seedEdgeCases.mjs';
import { assignProfile, openEvent, openRecord } from './steps.mjs';

// The app offers no way into a screen that the user may not use, so access ends while it is open.

/** Signs in as a second member of a new organization and of its project. */
async function signInAsMember(device, backend, sceneName, profileName = 'Administrator') {
  const organization = await seedSingleRecord(backend, `${sceneName}-owner@example.com`);
  const { client, project } = organization;
  const email = `${sceneName}-member@example.com`;
  const member = await registerAccount(backend, email, 'Noah Berg');
  await client.addMember(member, { profileName, projectIds: [project.id] });
  await device.signIn(email);
  return { ...organization, setProfile: (name) => assignProfile(client, email, name) };
}

async function capturePermissionLoss(device, { backend }) {
  const { setProfile } = await signInAsMember(device, backend, 'lost-permission');
  await device.pressControl('Menu', 'Report templates');
  await device.waitForText('Standard');
  await setProfile('Viewer');
  await device.captureState('templates', 'You don’t have access');
  await setProfile('Administrator');
  await device.pressControl('Back', 'Projects');
  await openEvent(device);
  await device.pressControl('Export');
  await device.waitForText('Standard');
  await setProfile('Viewer');
  await device.captureState('export', 'You don’t have access');
}

// An open form stays open when the event closes, so the editor's first attempt to open fails.
async function captureClosedEvent(device, { backend }) {
  const { client, event } = await signInAsMember(device, backend, 'closed-event', 'Field agent');
  await openEvent(device);
  await device.failQueries(/INTO drafts/);
  await device.pressControl('Add evidence');
  await device.waitForText('Try again');
  await client.updateRow('event', event, { status: 'closed' });
  // The event's screen is hidden under the editor.
  await device.page.getByText('Closed', { exact: true }).first().waitFor({ state: 'attached' });
  await device.restoreQueries();
  await device.pressControl('Try again');
  await device.captureState('editor', 'You can’t save evidence here');
}

async function captureProjectLoss(device, { backend }) {
  const { client, setProfile } = await signInAsMember(device, backend, 'lost-project');
  const [project] = (await client.pullAllRows()).projects;
  await client.updateRow('project', project, { memberIds: [] });
  await openRecord(device);
  await device.waitForText('History');
  await setProfile('Viewer');
  await device.captureState('record', 'This record isn’t available');

  await setProfile('Administrator');
  await device.page.reload();
  await openEvent(device);
  await device.pressControl('Export', 'Create PDF');
  await device.waitForText('Ready to share');
  await device.goOffline();
  await setProfile('Viewer');
  await device.restoreNetwork();
  await device.captureState('report', 'This report isn’t available');
}

export default [
  { scenes: { 'lost-permission': capturePermissionLoss } },
  { scenes: { 'closed-event': captureClosedEvent } },
  { scenes: { 'lost-project': captureProjectLoss } },
];
