import { randomUUID } from 'node:crypto';

import { TEMPLATE_FIELDS } from '../../../utils/templates';
import { requireValue } from './FakeApiError';

const DEFAULT_TEMPLATE = {
  name: 'Default',
  hasLogo: false,
  primaryColor: '#7C3AED',
  headerText: null,
  footerText: null,
  fields: TEMPLATE_FIELDS,
};

/** One list of templates for all organizations, without permission checks. */
export const createTemplateRoutes = () => {
  const templates = new Map();

  const requireTemplate = ({ id }) => requireValue(templates.get(id), 'not_found');

  const saveTemplate = (id, data) => {
    const updatedAt = new Date().toISOString();
    templates.set(id, { ...DEFAULT_TEMPLATE, ...templates.get(id), ...data, id, updatedAt });
    return templates.get(id);
  };

  saveTemplate(randomUUID(), {});

  return {
    'GET /templates': () => [...templates.values()],
    'POST /templates': ({ body }) => saveTemplate(randomUUID(), body),
    'PUT /templates/{id}': (request) => saveTemplate(requireTemplate(request).id, request.body),
    'DELETE /templates/{id}': (request) => {
      templates.delete(requireTemplate(request).id);
    },
    'POST /templates/{id}/duplicate': (request) => {
      const template = requireTemplate(request);
      return saveTemplate(randomUUID(), { ...template, name: `${template.name} (2)` });
    },
    'PUT /templates/{id}/logo': (request) =>
      saveTemplate(requireTemplate(request).id, { hasLogo: true }),
    'GET /templates/{id}/logo': () => ({ contentType: 'image/png', bytes: Buffer.from('png') }),
    'DELETE /templates/{id}/logo': (request) => {
      saveTemplate(requireTemplate(request).id, { hasLogo: false });
    },
  };
};
