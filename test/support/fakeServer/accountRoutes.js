import { randomUUID } from 'node:crypto';

import { findMember, findProfile } from './accounts';
import { requireValue } from './FakeApiError';

/** The code, and the link token, of every sign-in email. */
export const SIGN_IN_CODE = 'ABCD-EFGH';
export const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');

const normalizeEmail = (email) => email.trim().toLowerCase();
const normalizeCode = (code) => code.toUpperCase().replace(/[^A-Z0-9]/g, '');

const describeMembership = (organization, userId) => {
  const { name: profileName, permissions } = findProfile(organization, userId);
  const { id, name } = organization.settings;
  return { id, name, profileName, permissions };
};

/** Each handler returns a JSON value, `{ contentType, bytes }`, or undefined for 204. */
export const createAccountRoutes = (accounts) => {
  const { users, passwords, sessions, organizations, invites, acceptances } = accounts;
  let pendingSignInEmail = null;

  const findUser = (email) => [...users.values()].find((user) => user.email === email);
  const startSession = (user, { deviceName }) => ({
    ...accounts.createSession(user.id, deviceName),
    user,
  });

  return {
    'POST /auth/password': ({ body }) => {
      const user = findUser(normalizeEmail(body.email));
      requireValue(user && passwords.get(user.id) === body.password, 'invalid_credentials');
      return startSession(user, body);
    },

    'POST /auth/magic': ({ body }) => {
      pendingSignInEmail = normalizeEmail(body.email);
    },

    'POST /auth/magic/redeem': ({ body }) => {
      const isValid = normalizeCode(body.token ?? body.code) === normalizeCode(SIGN_IN_CODE);
      const email = requireValue(isValid && pendingSignInEmail, 'invalid_code');
      pendingSignInEmail = null;
      return startSession(
        findUser(email) ?? accounts.registerUser({ email, displayName: null }),
        body,
      );
    },

    'POST /auth/refresh': ({ body }) => {
      const session = [...sessions.values()].find(({ refreshToken, previousRefreshToken }) =>
        [refreshToken, previousRefreshToken].includes(body.refreshToken),
      );
      requireValue(session && !session.isRevoked, 'session_revoked');
      const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
      Object.assign(session, tokens, { previousRefreshToken: body.refreshToken, isExpired: false });
      return tokens;
    },

    'POST /auth/sign-out': ({ session }) => {
      session.isRevoked = true;
    },

    'GET /me': ({ user }) => ({
      user,
      organizations: [...organizations.values()]
        .filter((organization) => findMember(organization, user.id))
        .map((organization) => describeMembership(organization, user.id)),
    }),

    'PATCH /me': ({ user, body }) => Object.assign(user, { displayName: body.displayName.trim() }),

    'PUT /me/password': ({ user, body: { password, currentPassword } }) => {
      requireValue(
        !currentPassword || currentPassword === passwords.get(user.id),
        'wrong_password',
      );
      passwords.set(user.id, password);
      user.hasPassword = true;
    },

    'DELETE /me': ({ user }) => {
      accounts.revokeSessions(user.id);
      users.delete(user.id);
    },

    'GET /me/sessions': ({ user, session: currentSession }) =>
      [...sessions.values()]
        .filter((session) => session.userId === user.id && !session.isRevoked)
        .map(({ id, deviceName, createdAt }) => ({
          id,
          deviceName,
          createdAt,
          lastUsedAt: createdAt,
          isCurrent: id === currentSession.id,
        })),

    'DELETE /me/sessions/{id}': ({ id }) => {
      requireValue(sessions.get(id), 'not_found').isRevoked = true;
    },

    'GET /terms/current': ({ user, orgId }) => {
      const terms = accounts.getCurrentTerms(orgId ?? null);
      return { ...terms, accepted: acceptances.has(`${user.id}/${terms.id}`) };
    },

    'GET /terms/{id}/pdf': () => ({ contentType: 'application/pdf', bytes: PDF_BYTES }),

    'POST /terms/{id}/accept': ({ user, id }) => {
      acceptances.add(`${user.id}/${id}`);
    },

    'POST /orgs': ({ user, body }) => {
      const orgId = accounts.registerOrganization(user, body);
      return describeMembership(organizations.get(orgId), user.id);
    },

    'POST /orgs/join': ({ user, body }) => {
      const code = [...invites.keys()].find(
        (key) => normalizeCode(key) === normalizeCode(body.code),
      );
      const { orgId, profileName } = requireValue(invites.get(code), 'invalid_invite');
      invites.delete(code);
      accounts.addMember(orgId, user, profileName);
      return describeMembership(organizations.get(orgId), user.id);
    },
  };
};
