const LINK_PATTERN = /\/(sign-in|join)\/?\?([^#]*)/;

/**
 * Reads `pinproof://sign-in?token=...` and `pinproof://join?code=...`.
 *
 * @param {string | null} url
 * @returns {{ signInToken: string | null, inviteCode: string | null }}
 */
export const parseLink = (url) => {
  const [, path, query] = url?.match(LINK_PATTERN) ?? [];
  const parameters = new URLSearchParams(query);
  return {
    signInToken: path === 'sign-in' ? parameters.get('token') : null,
    inviteCode: path === 'join' ? parameters.get('code') : null,
  };
};
