import { create as createAxios } from 'axios';

import { ApiError, NETWORK_ERROR } from './ApiError';
import { createResponseError, hasContentType, readJsonBody } from './responses';

const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 180_000;
// The server answers `unauthenticated` to an access token signed with its previous TOKEN_SECRET.
const REFRESHABLE_ERROR_CODES = ['token_expired', 'unauthenticated'];

/**
 * @typedef {{ accessToken: string, refreshToken: string }} Tokens
 *
 * @typedef {object} TokenStore
 * @property {() => Tokens | null} getTokens
 * @property {(tokens: Tokens) => Promise<void> | void} saveTokens
 *
 * @typedef {import('axios').AxiosRequestConfig & { orgId?: string, isPublic?: boolean }} RequestConfig
 *
 * @typedef {ReturnType<typeof createClient>} Client
 */

const readErrorCode = (response) => (response.status === 401 ? readJsonBody(response)?.code : null);

/**
 * Creates the transport that the resource modules share. Every failure is an `ApiError`.
 *
 * @param {{ baseUrl: string, tokenStore: TokenStore, onSessionRevoked: () => void }} options
 */
export const createClient = ({ baseUrl, tokenStore, onSessionRevoked }) => {
  const http = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
  });
  let pendingRefresh = null;

  const getAccessToken = () => tokenStore.getTokens()?.accessToken;

  const createHeaders = (orgId) => ({
    Authorization: `Bearer ${getAccessToken()}`,
    ...(orgId && { 'X-Org-Id': orgId }),
  });

  http.interceptors.request.use((config) => {
    if (!config.isPublic) {
      config.headers.set(createHeaders(config.orgId));
    }
    return config;
  });

  const sendOnce = async (config) => {
    if (!config.isPublic && !tokenStore.getTokens()) {
      throw new ApiError({ code: 'unauthenticated', message: `${config.url} requires a session` });
    }
    const response = await http.request(config).catch((error) => {
      throw new ApiError({ code: NETWORK_ERROR, message: `${config.url}: ${error.message}` });
    });
    if (readErrorCode(response) === 'session_revoked') {
      onSessionRevoked();
    }
    return response;
  };

  const rotateTokens = async () => {
    const tokens = await requestJson({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken: tokenStore.getTokens()?.refreshToken },
      isPublic: true,
    });
    await tokenStore.saveTokens(tokens);
  };

  const refreshTokens = () => {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  };

  /**
   * Resolves with the response of any status, after one refresh if the access token is refused.
   *
   * @param {RequestConfig} config
   */
  const sendRequest = async (config) => {
    const sentAccessToken = getAccessToken();
    const response = await sendOnce(config);
    if (config.isPublic || !REFRESHABLE_ERROR_CODES.includes(readErrorCode(response))) {
      return response;
    }
    // A slow response can arrive after another request has already replaced the token.
    if (getAccessToken() === sentAccessToken) {
      await refreshTokens();
    }
    return sendOnce(config);
  };

  /** @param {RequestConfig} config */
  const requestJson = async (config) => {
    const response = await sendRequest(config);
    const body = readJsonBody(response);
    if (response.status >= 300 || body === null) {
      throw createResponseError(response);
    }
    return body;
  };

  /** @param {RequestConfig} config */
  const requestNoContent = async (config) => {
    const response = await sendRequest(config);
    if (response.status !== 204) {
      throw createResponseError(response);
    }
  };

  /**
   * @param {RequestConfig} config
   * @param {string} contentType The only content type that is accepted.
   */
  const downloadBytes = async (config, contentType) => {
    const response = await sendRequest({
      ...config,
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    if (response.status !== 200 || !hasContentType(response, contentType)) {
      throw createResponseError(response);
    }
    return new Uint8Array(response.data);
  };

  /**
   * @param {RequestConfig} config
   * @param {unknown} uploadPart From `files.createUploadPart`; sent as the multipart field `file`.
   */
  const uploadFile = (config, uploadPart) => {
    const data = new FormData();
    data.append('file', uploadPart);
    return requestJson({ ...config, method: 'put', data, timeout: TRANSFER_TIMEOUT_MS });
  };

  return {
    getAccessToken,
    getUrl: (url) => http.getUri({ url }),
    createHeaders,
    sendRequest,
    requestJson,
    requestNoContent,
    downloadBytes,
    uploadFile,
  };
};
