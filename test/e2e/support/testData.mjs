import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { ApiClient } from '../../../dev/support/apiClient.mjs';
import { buildCreateMutation } from '../../../dev/support/mutations.mjs';

export const TEST_PASSWORD = 'correct horse battery';

export const createTestEmail = () => `user-${randomUUID()}@example.com`;

const getDefaultBackend = () => ({
  apiUrl: process.env.E2E_API_URL,
  inboxUrl: process.env.E2E_INBOX_URL,
});

/** Returns an API client for a new account that has accepted the terms. */
export async function createTestUser(displayName = 'Ana Souza', backend = getDefaultBackend()) {
  const client = new ApiClient(backend);
  await client.createAccount({ email: createTestEmail(), displayName, password: TEST_PASSWORD });
  await client.acceptCurrentTerms();
  return client;
}

/**
 * Creates an organization with the project "Riverside Depot" and its open event "Retaining wall
 * survey". `addMember(profileName)` returns the API client of a new member of that project.
 */
export async function createTestOrganization(backend = getDefaultBackend()) {
  const administrator = await createTestUser('Ana Souza', backend);
  await administrator.registerOrganization({ name: 'Harbour Inspections' });
  const project = await administrator.sendMutation(buildCreateMutation('project'));
  const event = await administrator.sendMutation(
    buildCreateMutation('event', { projectId: project.id }),
  );

  async function addMember(profileName, displayName = 'Tom Reid') {
    const member = await createTestUser(displayName, backend);
    await administrator.addMember(member, { profileName, projectIds: [project.id] });
    return member;
  }

  return { administrator, project, event, addMember };
}

export function createTestEvidence(author, event, data) {
  return author.sendMutation(buildCreateMutation('evidence', { eventId: event.id, ...data }));
}

export function createTestJpeg(background = '#8a8578') {
  return sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
