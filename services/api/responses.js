import { ApiError, NETWORK_ERROR } from './ApiError';

const JSON_CONTENT_TYPE = 'application/json';

/** Whether the response declares `contentType`. A captive portal answers 200 with `text/html`. */
export const hasContentType = (response, contentType) =>
  String(response.headers['content-type']).startsWith(contentType);

/** Returns the parsed JSON body, or null when the body is not complete JSON. */
export const readJsonBody = (response) => {
  if (!hasContentType(response, JSON_CONTENT_TYPE)) {
    return null;
  }
  const { data } = response;
  try {
    return JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
  } catch {
    return null;
  }
};

/** Converts a rejected response. One without the API's error body did not come from the API. */
export const createResponseError = (response) => {
  const { status, config, headers } = response;
  const body = readJsonBody(response);
  if (status >= 400 && typeof body?.code === 'string') {
    return new ApiError({ ...body, status });
  }
  return new ApiError({
    code: NETWORK_ERROR,
    message: `${config.method} ${config.url} returned unexpected status ${status} with content-type ${headers['content-type']}`,
    status,
  });
};
