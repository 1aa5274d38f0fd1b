import { randomUUID } from 'node:crypto';

import { PDF_BYTES } from './accountRoutes';
import { requireValue } from './FakeApiError';
import { getActor, getRow, listRows } from './mutations';

const DAILY_SUGGESTION_QUOTA = 50;
const EMPTY_ZIP_BYTES = Buffer.from('PK\x05\x06'.padEnd(22, '\0'));

/**
 * A queued report is done at the first poll, and only the severity filter applies. Suggestions fix
 * only the capital and full stop.
 */
export const createReportRoutes = (accounts) => {
  const reports = new Map();
  const suggestionCounts = new Map();

  const requireReport = ({ id }) => requireValue(reports.get(id), 'not_found');

  const selectRows = ({ user, orgId, body: { eventId, filters = { severities: [] } } }) => {
    const organization = accounts.requireOrganization(orgId, user.id);
    const { permissions } = getActor(organization, user.id);
    requireValue(permissions.includes('report.export'), 'permission_denied');
    const event = requireValue(getRow(organization, 'event', eventId), 'not_found');
    const evidenceIds = listRows(organization, 'evidence')
      .filter((row) => row.eventId === eventId && !row.deleted)
      .filter((row) => !filters.severities.length || filters.severities.includes(row.severity))
      .map((row) => row.id);
    const photos = listRows(organization, 'photo').filter(
      (row) => evidenceIds.includes(row.evidenceId) && !row.deleted,
    );
    const assignees = organization.members.filter(({ userId }) =>
      event.assigneeIds.includes(userId),
    );
    return { event, evidenceIds, photos, assignees };
  };

  return {
    'POST /reports/preview': (request) => {
      const { evidenceIds, photos, assignees } = selectRows(request);
      const photoCount = photos.filter(({ uploadedAt }) => uploadedAt).length;
      return {
        recordCount: evidenceIds.length,
        photoCount,
        outstandingPhotoCount: photos.length - photoCount,
        assignees: assignees.map(({ userId, lastSyncAt = null }) => ({
          userId,
          displayName: accounts.users.get(userId).displayName,
          lastSyncAt,
        })),
      };
    },

    'GET /reports': ({ query: { eventId, before, limit } }) =>
      [...reports.values()]
        .filter((report) => !eventId || report.eventId === eventId)
        .filter((report) => !before || report.createdAt < before)
        .reverse()
        .slice(0, limit),

    'POST /reports/{id}/retry': (request) =>
      Object.assign(requireReport(request), { status: 'queued', progress: 0, errorCode: null }),

    'POST /reports': (request) => {
      const {
        user,
        body: { eventId, format, filters },
      } = request;
      const { event, evidenceIds, photos } = selectRows(request);
      const report = {
        id: randomUUID(),
        eventId,
        projectId: event.projectId,
        format,
        templateName: 'Default',
        filters,
        status: 'queued',
        progress: 0,
        errorCode: null,
        warnings: [],
        fileName: `${event.title}.${format}`,
        byteSize: null,
        recordCount: requireValue(evidenceIds.length, 'empty_report'),
        photoCount: photos.length,
        requestedBy: user.id,
        createdAt: new Date().toISOString(),
      };
      reports.set(report.id, report);
      return report;
    },

    'GET /reports/{id}': (request) => {
      const report = requireReport(request);
      if (report.status !== 'queued') return report;
      return Object.assign(report, { status: 'done', progress: 1, byteSize: PDF_BYTES.length });
    },

    'GET /reports/{id}/file': (request) =>
      requireReport(request) && { contentType: 'application/pdf', bytes: PDF_BYTES },

    'GET /events/{id}/archive': () => ({ contentType: 'application/zip', bytes: EMPTY_ZIP_BYTES }),

    'POST /ai/improve': ({ user, body: { text } }) => {
      const usedCount = (suggestionCounts.get(user.id) ?? 0) + 1;
      requireValue(usedCount <= DAILY_SUGGESTION_QUOTA, 'quota_exceeded');
      suggestionCounts.set(user.id, usedCount);
      const suggestion = text.replace(/^./, (letter) => letter.toUpperCase()).replace(/\.?$/, '.');
      return {
        suggestion,
        changed: suggestion !== text,
        engine: 'builtIn',
        remainingCount: DAILY_SUGGESTION_QUOTA - usedCount,
      };
    },
  };
};
