import i18n from '../locales';
import { formatCalendarDate, formatDateRange, getCurrentDate } from './formatDate';
import { SEVERITIES_DESCENDING } from './severity';
import { truncateText } from './text';

const OFFICE_MIME_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';
const MAX_FILE_NAME_CHARACTERS = 60;
const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** The formats in display order. Each key is also the file extension. */
export const REPORT_FORMATS = {
  pdf: { icon: 'document-text-outline', mimeType: 'application/pdf' },
  pptx: {
    icon: 'easel-outline',
    mimeType: `${OFFICE_MIME_TYPE_PREFIX}.presentationml.presentation`,
  },
  docx: {
    icon: 'reader-outline',
    mimeType: `${OFFICE_MIME_TYPE_PREFIX}.wordprocessingml.document`,
  },
  xlsx: { icon: 'grid-outline', mimeType: `${OFFICE_MIME_TYPE_PREFIX}.spreadsheetml.sheet` },
};

export const EMPTY_FILTERS = { startDate: null, endDate: null, categories: [], severities: [] };

export const isUnfinished = ({ status }) => status === 'queued' || status === 'running';

/** Returns why a report cannot be requested now, or null. `preview` is a server resource. */
export const getExportBlocker = ({ unsentCount, preview }) => {
  if (unsentCount > 0) return 'unsent';
  if (preview.error) return 'unreachable';
  return preview.data?.recordCount === 0 ? 'empty' : null;
};

/** "840 KB" or "12.4 MB", in decimal units as the file managers of both platforms use. */
export const formatByteSize = (byteSize) =>
  byteSize < BYTES_PER_MEGABYTE
    ? i18n.t('reports:size.kilobytes', { size: Math.ceil(byteSize / BYTES_PER_KILOBYTE) })
    : i18n.t('reports:size.megabytes', { size: byteSize / BYTES_PER_MEGABYTE });

/** "Riverside Depot Retaining wall survey 2027-01-12.zip": without the names' punctuation. */
export const formatArchiveName = ({ project, title }) => {
  const words = `${project.name} ${title}`.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const name = truncateText(words.join(' '), MAX_FILE_NAME_CHARACTERS).trim();
  return `${name} ${getCurrentDate()}.zip`.trim();
};

const formatDateFilter = ({ startDate, endDate }) => {
  if (startDate && endDate) return formatDateRange(startDate, endDate);
  if (startDate) return i18n.t('reports:filters.fromDate', { date: formatCalendarDate(startDate) });
  return endDate ? i18n.t('reports:filters.untilDate', { date: formatCalendarDate(endDate) }) : '';
};

/** Returns the display text of each filter, which is empty for one that restricts nothing. */
export const formatFilters = (filters) => ({
  dates: formatDateFilter(filters),
  categories: filters.categories.join(', '),
  severities: SEVERITIES_DESCENDING.filter((severity) => filters.severities.includes(severity))
    .map((severity) => i18n.t(`common:severity.${severity}`))
    .join(', '),
});

/** Returns `{ records: '9 records', photos: '21 photos' }`, for interpolation. */
export const formatCounts = ({ recordCount, photoCount }) => ({
  records: i18n.t('reports:recordCount', { count: recordCount }),
  photos: i18n.t('reports:photoCount', { count: photoCount }),
});

/** Returns the sentence that explains a failed report. */
export const getFailureText = ({ errorCode }) =>
  i18n.t([`reports:failures.${errorCode}`, 'reports:failures.internal_error']);
