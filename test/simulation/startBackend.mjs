import { ApiClient } from '../../dev/support/apiClient.mjs';
import { startTemporaryBackend } from '../../dev/support/temporaryBackend.mjs';

const PASSWORD = 'simulation-password';

// Without project.manage a member reads only the current seed's project, so a seed's cost does not
// grow with the number of seeds before it.
const LEAD_PROFILE = {
  name: 'Site lead',
  permissions: [
    'event.manage',
    'evidence.create',
    'evidence.editOwn',
    'evidence.editAny',
    'evidence.delete',
  ],
};

const MEMBER_PROFILES = {
  lead: LEAD_PROFILE.name,
  firstAgent: 'Field agent',
  secondAgent: 'Field agent',
  observer: 'Viewer',
};

async function createAccount(backend, role) {
  const client = new ApiClient(backend);
  const email = `${role.toLowerCase()}@example.com`;
  await client.createAccount({ email, displayName: role, password: PASSWORD });
  return client;
}

/** Jest's global setup: starts the real server and creates the organization that all seeds share. */
export default async function startBackend() {
  const backend = await startTemporaryBackend();
  globalThis.simulationBackend = backend;

  const administrator = await createAccount(backend, 'administrator');
  await administrator.registerOrganization({ name: 'Simulation' });
  await administrator.sendRequest('POST', '/profiles', LEAD_PROFILE);
  for (const [role, profileName] of Object.entries(MEMBER_PROFILES)) {
    await administrator.addMember(await createAccount(backend, role), { profileName });
  }

  const { apiUrl } = backend;
  const { orgId } = administrator;
  process.env.SIMULATION_BACKEND = JSON.stringify({ apiUrl, orgId, password: PASSWORD });
}
