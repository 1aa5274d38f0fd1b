import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';

import document from '../../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
ajv.addSchema({ components: document.components }, 'openapi');

const OPERATIONS = new Map(
  Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.replace(/\{\w+\}/, '{id}')}`,
      operation,
    ]),
  ),
);

const validators = new Map();

const getValidator = (schema) => {
  const json = JSON.stringify(schema).replaceAll('"#/components', '"openapi#/components');
  if (!validators.has(json)) {
    validators.set(json, ajv.compile(JSON.parse(json)));
  }
  return validators.get(json);
};

/** Throws if `server/openapi.json` describes `route` and the response does not match it. */
export const validateResponse = (route, { status, json, bytes, contentType }) => {
  if (!OPERATIONS.has(route)) {
    return;
  }
  const { responses } = OPERATIONS.get(route);
  const documented = responses[status] ?? (status >= 400 && responses.default);
  const media = documented?.content?.[contentType ?? 'application/json'];
  if (!documented || Boolean(media) !== Boolean(json ?? bytes)) {
    throw new Error(`${route} has no documented response with status ${status} and this body type`);
  }
  const validate = json && getValidator(media.schema);
  if (validate && !validate(json)) {
    throw new Error(`${route} response ${status} is invalid: ${ajv.errorsText(validate.errors)}`);
  }
};
