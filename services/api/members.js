/** @typedef {import('./schema').components['schemas']} Schemas */

// The server answers after it has sent up to 100 emails.
const INVITE_TIMEOUT_MS = 120_000;

/** @param {import('./client').Client} client */
export const createMembersApi = ({ requestJson, requestNoContent }) => ({
  /** @returns {Promise<Schemas['Member'][]>} */
  listMembers: (orgId) => requestJson({ url: '/members', orgId }),

  /** @returns {Promise<Schemas['Member']>} */
  assignProfile: (orgId, memberId, profileId) =>
    requestJson({ method: 'patch', url: `/members/${memberId}`, orgId, data: { profileId } }),

  /** @returns {Promise<Schemas['Member']>} */
  customizePermissions: (orgId, memberId, permissions) =>
    requestJson({
      method: 'put',
      url: `/members/${memberId}/permissions`,
      orgId,
      data: { permissions },
    }),

  /** Removes a member or revokes an invite. */
  removeMember: (orgId, memberId) =>
    requestNoContent({ method: 'delete', url: `/members/${memberId}`, orgId }),

  /**
   * @param {string} orgId
   * @param {{ emails: string[], profileId: string, projectIds: string[] }} data
   * @returns {Promise<Schemas['InviteResult'][]>}
   */
  sendInvites: (orgId, data) =>
    requestJson({ method: 'post', url: '/invites', orgId, data, timeout: INVITE_TIMEOUT_MS }),

  resendInvite: (orgId, memberId) =>
    requestNoContent({ method: 'post', url: `/invites/${memberId}/resend`, orgId }),
});
