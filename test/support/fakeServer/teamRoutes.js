import { randomUUID } from 'node:crypto';

import { requireValue } from './FakeApiError';

const INVITE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

const findById = (rows, rowId) =>
  requireValue(
    rows.find(({ id }) => id === rowId),
    'not_found',
  );

/** The administration routes, without their permission checks, which the server's tests cover. */
export const createTeamRoutes = (accounts) => {
  const getOrganization = ({ orgId, user }) => accounts.requireOrganization(orgId, user.id);

  const createWriter = (write) => (request) => {
    const organization = getOrganization(request);
    organization.directorySequence += 1;
    return write(organization, request);
  };

  const addProfile = (organization, fields) => {
    const profile = { id: randomUUID(), customForUserId: null, ...fields };
    organization.profiles.push(profile);
    return profile;
  };

  return {
    'GET /members': (request) => getOrganization(request).members,

    'GET /profiles': (request) => getOrganization(request).profiles,

    'POST /profiles': createWriter((organization, { body }) => addProfile(organization, body)),

    'PATCH /members/{id}': createWriter(({ members }, { id, body }) =>
      Object.assign(findById(members, id), body),
    ),

    'PUT /members/{id}/permissions': createWriter((organization, { id, body }) => {
      const member = findById(organization.members, id);
      const { name } = findById(organization.profiles, member.profileId);
      const profile = addProfile(organization, { ...body, name, customForUserId: member.userId });
      return Object.assign(member, { profileId: profile.id });
    }),

    'POST /invites': createWriter(({ members }, { body: { emails, profileId, projectIds } }) =>
      emails.map((email) => {
        members.push({
          id: randomUUID(),
          userId: null,
          displayName: null,
          email,
          profileId,
          status: 'invited',
          projectIds,
          inviteExpiresAt: new Date(Date.now() + INVITE_LIFETIME_MS).toISOString(),
          lastSyncAt: null,
        });
        return { email, outcome: 'sent' };
      }),
    ),

    'PUT /orgs/current': createWriter(({ settings }, { body }) => Object.assign(settings, body)),

    'GET /terms/acceptances': (request) =>
      getOrganization(request)
        .members.filter(({ status }) => status === 'active')
        .map(({ userId, displayName }) => {
          const terms = accounts.getCurrentTerms(request.orgId);
          const isAccepted = accounts.acceptances.has(`${userId}/${terms.id}`);
          return { userId, displayName, acceptedAt: isAccepted ? terms.publishedAt : null };
        }),
  };
};
