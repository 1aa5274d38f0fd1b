import { createAccountApi } from './account';
import { createAuthApi } from './auth';
import { createClient } from './client';
import { createLiveApi } from './live';
import { createMembersApi } from './members';
import { createOrganizationsApi } from './organizations';
import { createPhotosApi } from './photos';
import { createProfilesApi } from './profiles';
import { createReportsApi } from './reports';
import { createSuggestionsApi } from './suggestions';
import { createSyncApi } from './sync';
import { createTemplatesApi } from './templates';
import { createTermsApi } from './terms';

/**
 * Creates the HTTP API for one session. Functions of tenant routes take `orgId` first.
 *
 * @param {Parameters<typeof createClient>[0]} options
 */
export const createApi = (options) => {
  const client = createClient(options);
  return {
    account: createAccountApi(client),
    auth: createAuthApi(client),
    live: createLiveApi(client),
    members: createMembersApi(client),
    organizations: createOrganizationsApi(client),
    photos: createPhotosApi(client),
    profiles: createProfilesApi(client),
    reports: createReportsApi(client),
    suggestions: createSuggestionsApi(client),
    sync: createSyncApi(client),
    templates: createTemplatesApi(client),
    terms: createTermsApi(client),
  };
};
