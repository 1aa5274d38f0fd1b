import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';

import { ApiClient } from '../../dev/support/apiClient.mjs';
import { captureEmailedCode } from '../../dev/support/inbox.mjs';
import {
  createTestEmail,
  createTestOrganization,
  createTestUser,
  TEST_PASSWORD,
} from '../e2e/support/testData.mjs';
import { Backend } from './support/backend.mjs';
import { assertRefusal, SERVICE_UNAVAILABLE } from './support/requests.mjs';
import { startTcpProxy } from './support/tcpProxy.mjs';

const MAX_SIGN_IN_EMAILS = 5;

describe('while the SMTP server is unreachable', () => {
  const backend = new Backend();
  let smtpProxy;

  before(async () => {
    await backend.createResources();
    const sinkUrl = backend.env.SMTP_URL;
    smtpProxy = await startTcpProxy(backend, () => sinkUrl);
    backend.env.SMTP_URL = `smtp://${smtpProxy.address}`;
    await backend.startInstance();
  });
  beforeEach(() => smtpProxy.resume());
  after(() => backend.stop());

  it('sign-in emails get 503 and do not count toward the rate limit', async () => {
    const client = new ApiClient(backend);
    const email = createTestEmail();

    smtpProxy.interrupt();
    for (let count = 0; count <= MAX_SIGN_IN_EMAILS; count += 1) {
      await assertRefusal(
        client.sendRequest('POST', '/auth/magic', { email }),
        SERVICE_UNAVAILABLE,
      );
    }
    smtpProxy.resume();
    await client.createAccount({ email, displayName: 'Ana Souza' });

    assert.equal(client.user.email, email);
  });

  it('signing in with a password works', async () => {
    const { user } = await createTestUser('Ana Souza', backend);
    const client = new ApiClient(backend);

    smtpProxy.interrupt();
    await client.signIn({ email: user.email, password: TEST_PASSWORD });

    assert.equal(client.user.id, user.id);
  });

  it('an invite gets 503, stays listed, and can be resent afterwards', async () => {
    const { administrator } = await createTestOrganization(backend);
    const invitee = await createTestUser('Tom Reid', backend);
    const { email } = invitee.user;
    const [profile] = await administrator.sendRequest('GET', '/profiles');
    const request = { emails: [email], profileId: profile.id, projectIds: [] };

    smtpProxy.interrupt();
    await assertRefusal(
      administrator.sendRequest('POST', '/invites', request),
      SERVICE_UNAVAILABLE,
    );
    smtpProxy.resume();
    const members = await administrator.sendRequest('GET', '/members');
    const invite = members.find((member) => member.email === email);
    const code = await captureEmailedCode(backend.inboxUrl, email, () =>
      administrator.sendRequest('POST', `/invites/${invite.id}/resend`),
    );

    const organization = await invitee.sendRequest('POST', '/orgs/join', { code });
    assert.equal(organization.id, administrator.orgId);
  });
});
