import { registerAccount } from '../seedEdgeCases.mjs';

const OWNER_EMAIL = 'owner@example.com';
const INSPECTOR_EMAIL = 'inspector@example.com';

/** Creates an organization whose inspector has not accepted its own terms. Returns its owner. */
async function seedOrganization(backend) {
  const owner = await registerAccount(backend, OWNER_EMAIL, 'Grace Lam');
  await owner.registerOrganization({ name: 'Lam Roofing' });
  const project = await owner.createRow('project', { name: 'Mill Lane' });
  await owner.createRow('event', { projectId: project.id, title: 'Roof survey' });
  const inspector = await registerAccount(backend, INSPECTOR_EMAIL, 'Leo Brandt');
  await owner.addMember(inspector, { profileName: 'Field agent', projectIds: [project.id] });
  await owner.sendRequest('POST', '/terms', {
    version: '2.0',
    body: '# Safety\n\nWear a harness on every roof.\n\n# Photos\n\nDo not photograph residents.',
  });
  await owner.acceptCurrentTerms();
  return owner;
}

const scenes = {
  async 'removed-member'(device, { backend }) {
    const owner = await seedOrganization(backend);
    await device.signIn(INSPECTOR_EMAIL);
    await device.captureState('organization-terms', 'Lam Roofing asks you');
    await device.pressControl('Accept', /^Mill Lane/, /^Roof survey/, 'Add evidence');
    await device.goOffline();
    await device.fillField('Title', 'Slipped tiles');
    await device.pressControl('Save');
    await device.waitForText('Waiting to send');

    const members = await owner.sendRequest('GET', '/members');
    const { id } = members.find(({ email }) => email === INSPECTOR_EMAIL);
    await owner.sendRequest('DELETE', `/members/${id}`);
    await device.restoreNetwork();
    await device.waitForText('You are no longer a member');
    await device.captureImmediately('notice');
    await device.pressControl('Review');
    await device.captureState('sync-status', 'Slipped tiles');

    await device.pressControl('Back', 'Use another account', 'Sign out anyway');
    await device.signIn(OWNER_EMAIL);
    await device.pressControl('Menu', 'Members & permissions', 'Removed 1');
    await device.captureState('list', 'Leo Brandt');
    await device.pressControl(/Leo Brandt/);
    await device.captureState('detail', 'No longer has access');
  },
};

export default { scenes };
