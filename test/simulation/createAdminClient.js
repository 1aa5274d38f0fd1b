import { randomUUID } from 'node:crypto';

import { createApi } from '../../services/api';
import { pickData } from '../../services/database/entities';

const { apiUrl, orgId, password } = JSON.parse(process.env.SIMULATION_BACKEND);

export { apiUrl, orgId };

/** Signs in. Resolves with `{ userId, tokens, api }`; the API client bypasses the fault proxies. */
export const signIn = async (role) => {
  const session = {};
  const tokenStore = {
    getTokens: () => session.tokens,
    saveTokens: (tokens) => Object.assign(session, { tokens }),
  };
  const api = createApi({ baseUrl: apiUrl, tokenStore, onSessionRevoked: () => {} });
  const email = `${role.toLowerCase()}@example.com`;
  const { user, ...tokens } = await api.auth.signInWithPassword({
    email,
    password,
    deviceName: role,
  });
  return Object.assign(session, { userId: user.id, tokens, api });
};

/** Changes projects and members as the administrator, and reads the server's rows as a viewer. */
export const createAdminClient = async () => {
  const { api } = await signIn('administrator');
  const observer = await signIn('observer');
  const members = await api.members.listMembers(orgId);
  const profiles = await api.profiles.listProfiles(orgId);
  let cursor = null;

  const writeRow = async (entity, row) => {
    const { id = randomUUID(), version: baseVersion = 0 } = row;
    const data = pickData(entity, row);
    const mutations = [{ mutationId: randomUUID(), entity, id, baseVersion, data }];
    const response = await api.sync.sendSyncRequest({ orgId, cursor, mutations });
    const [result] = response.results;
    if (result.status !== 200) {
      throw new Error(`${entity} ${id} was refused with ${result.code}`);
    }
    ({ cursor } = response);
    return result.row;
  };

  const readRows = async () => {
    const request = { orgId, cursor: null, mutations: [] };
    const { changes, hasMore } = await observer.api.sync.sendSyncRequest(request);
    if (hasMore) {
      throw new Error("a seed's rows exceed one page of changes");
    }
    return changes;
  };

  return {
    observerId: observer.userId,
    writeRow,
    readRows,
    downloadOriginal: (photoId) => api.photos.downloadPhoto(orgId, photoId, 'original'),
    setProfile: (userId, profileName) =>
      api.members.assignProfile(
        orgId,
        members.find((member) => member.userId === userId).id,
        profiles.find((profile) => profile.name === profileName).id,
      ),
  };
};
