import { randomUUID } from 'node:crypto';

import { profiles as PROFILE_PERMISSIONS } from '../../fixtures/permissionCases.json';
import { requireValue } from './FakeApiError';

const getTime = () => new Date().toISOString();

const createEmptyRows = () => ({
  project: new Map(),
  event: new Map(),
  evidence: new Map(),
  photo: new Map(),
  auditEntry: new Map(),
});

export const findMember = (organization, userId) =>
  organization?.members.find((member) => member.userId === userId && member.status === 'active');

export const findProfile = (organization, userId) =>
  organization.profiles.find(({ id }) => id === findMember(organization, userId).profileId);

const DEFAULT_TERMS_TRANSLATIONS = [
  { language: 'pt-BR', body: 'Registre apenas fatos.' },
  { language: 'es', body: 'Registra solo hechos.' },
];

/** Holds the fake server's users, sessions, organizations and terms. Tests call it to arrange. */
export const createAccounts = () => {
  const users = new Map();
  const passwords = new Map();
  const sessions = new Map();
  const organizations = new Map();
  const invites = new Map();
  const termsVersions = [];
  const acceptances = new Set();

  const addMember = (orgId, user, profileName = 'Field agent') => {
    const organization = organizations.get(orgId);
    organization.members = [
      ...organization.members.filter((member) => member.userId !== user.id),
      {
        id: randomUUID(),
        userId: user.id,
        displayName: user.displayName,
        email: user.email,
        profileId: organization.profiles.find(({ name }) => name === profileName).id,
        status: 'active',
        projectIds: [],
        inviteExpiresAt: null,
        lastSyncAt: null,
      },
    ];
    organization.directorySequence += 1;
  };

  const publishTerms = ({
    orgId = null,
    version,
    body = '# Terms of use\n\nRecord only facts.',
    translations = [],
  }) => {
    const terms = { id: randomUUID(), orgId, version, body, translations, publishedAt: getTime() };
    termsVersions.push(terms);
    return terms;
  };
  publishTerms({ version: '1', translations: DEFAULT_TERMS_TRANSLATIONS });

  const getCurrentTerms = (orgId) =>
    termsVersions.findLast((terms) => terms.orgId === orgId) ??
    termsVersions.findLast((terms) => terms.orgId === null);

  const forEachSession = (userId, callback) =>
    [...sessions.values()].filter((session) => session.userId === userId).forEach(callback);

  return {
    users,
    passwords,
    sessions,
    organizations,
    invites,
    acceptances,
    publishTerms,
    getCurrentTerms,

    /** Adds a member, or changes an existing member's profile. */
    addMember,

    registerUser: ({ email, displayName = 'Dana Reyes', password } = {}) => {
      const id = randomUUID();
      const user = {
        id,
        email: email ?? `${id}@example.com`,
        displayName,
        hasPassword: !!password,
      };
      users.set(id, user);
      passwords.set(id, password);
      return user;
    },

    /** Returns the tokens of a new session. */
    createSession: (userId, deviceName = 'Test device') => {
      const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
      const id = randomUUID();
      sessions.set(id, { id, userId, deviceName, createdAt: getTime(), ...tokens });
      return tokens;
    },

    expireAccessTokens: (userId) =>
      forEachSession(userId, (session) => Object.assign(session, { isExpired: true })),

    revokeSessions: (userId) =>
      forEachSession(userId, (session) => Object.assign(session, { isRevoked: true })),

    /** Returns the id of a new organization whose administrator is `user`. */
    registerOrganization: (user, settings = {}) => {
      const id = randomUUID();
      organizations.set(id, {
        settings: {
          id,
          name: 'Demo Inspections',
          timeZone: 'Europe/London',
          reportLanguage: 'en',
          paperSize: 'a4',
          categories: ['Structure', 'Drainage'],
          ...settings,
        },
        profiles: Object.entries(PROFILE_PERMISSIONS).map(([name, permissions]) => ({
          id: randomUUID(),
          name,
          permissions,
          customForUserId: null,
        })),
        members: [],
        directorySequence: 0,
        epoch: 0,
        changeSequence: 0,
        rows: createEmptyRows(),
        storedResults: new Map(),
        photoFiles: new Map(),
      });
      addMember(id, user, 'Administrator');
      return id;
    },

    removeMember: (orgId, userId) => {
      const organization = organizations.get(orgId);
      findMember(organization, userId).status = 'removed';
      organization.directorySequence += 1;
    },

    /** Returns the code that joins the organization. */
    createInvite: (orgId, profileName = 'Field agent', code = 'JOIN-CODE') => {
      invites.set(code, { orgId, profileName });
      return code;
    },

    acceptCurrentTerms: (userId, orgId = null) =>
      acceptances.add(`${userId}/${getCurrentTerms(orgId).id}`),

    requireOrganization: (orgId, userId) => {
      requireValue(findMember(organizations.get(orgId), userId), 'membership_required');
      return organizations.get(orgId);
    },
  };
};
