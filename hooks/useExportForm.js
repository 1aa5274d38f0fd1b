import { useState } from 'react';

import { EMPTY_FILTERS, getExportBlocker } from '../utils/reports';
import { cleanText } from '../utils/text';
import { showErrorToast } from '../utils/toast';
import useApi from './useApi';
import useAsyncAction from './useAsyncAction';
import useAutoReload from './useAutoReload';
import useLocalQuery from './useLocalQuery';
import useReportError from './useReportError';
import useServerResource from './useServerResource';
import useSession from './useSession';
import useTemplates from './useTemplates';
import useWorkspace from './useWorkspace';

const PREVIEW_INTERVAL_MS = 5_000;

const DEFAULT_OPTIONS = {
  format: 'pdf',
  templateId: null,
  photoQuality: 'email',
  filters: EMPTY_FILTERS,
  summary: '',
};

const countUnsentRecords = async ({ unsent }, eventId) => {
  const { totalCount, draftCount, errorCount } = await unsent.countUnsent({ eventId });
  return { unsentCount: totalCount - draftCount, draftCount, errorCount };
};

/**
 * The options of a report on one event, with the server's count of what they select. Format,
 * template and photo quality start as those of the device's previous export.
 *
 * @param {string} eventId
 * @param {(report: object) => void} onCreated
 */
const useExportForm = (eventId, onCreated) => {
  const api = useApi();
  const { orgId } = useSession();
  const workspace = useWorkspace();
  const reportError = useReportError();
  const [editedOptions, setEditedOptions] = useState({});
  const [exportedSummary, setExportedSummary] = useState('');

  const preferencesKey = `exportPreferences:${orgId}`;
  const preferences = useLocalQuery(({ cache }) => cache.getValue(preferencesKey), [orgId]);
  const options = { ...DEFAULT_OPTIONS, ...preferences.data, ...editedOptions };
  const { format, photoQuality, filters } = options;
  const summary = cleanText(options.summary);

  const templates = useTemplates().data ?? [];
  const template = templates.find(({ id }) => id === options.templateId) ?? templates[0];

  const unsent = useLocalQuery((current) => countUnsentRecords(current, eventId), [eventId]);
  const { unsentCount = 0, draftCount = 0, errorCount = 0 } = unsent.data ?? {};

  const preview = useServerResource(
    null,
    () => api.reports.previewReport(orgId, { eventId, filters }),
    [eventId, filters, unsentCount === 0],
  );
  useAutoReload(preview.reload, PREVIEW_INTERVAL_MS);

  const createReport = async () => {
    // The displayed count can be one query behind the database.
    if ((await countUnsentRecords(workspace, eventId)).unsentCount > 0) return;
    const choices = { format, photoQuality, templateId: template?.id ?? null };
    const request = { ...choices, eventId, filters, summary: summary || null };
    const report = await api.reports.createReport(orgId, request);
    workspace.cache.setValue(preferencesKey, choices).catch(reportError);
    setExportedSummary(summary);
    onCreated(report);
  };

  return {
    options,
    changeOptions: (changes) => setEditedOptions((previous) => ({ ...previous, ...changes })),
    hasUnusedSummary: summary !== '' && summary !== exportedSummary,
    templates,
    template,
    preview,
    unsentCount,
    draftCount,
    errorCount,
    blocker: getExportBlocker({ unsentCount, preview }),
    submission: useAsyncAction(createReport, { onError: showErrorToast }),
  };
};

export default useExportForm;
