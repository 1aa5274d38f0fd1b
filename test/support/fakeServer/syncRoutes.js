import { MAX_MUTATIONS_PER_REQUEST } from '../../../utils/limits';
import { canReadProject } from '../../../utils/permissions';
import { computeSha256 } from '../createMemoryAdapters';
import { findMember } from './accounts';
import { requireValue } from './FakeApiError';
import { applyMutation, getActor, getRow, listRows, writeRow } from './mutations';

export const THUMBNAIL_BYTES = Buffer.from('thumbnail');

const listVisibleProjectIds = (organization, userId) =>
  listRows(organization, 'project')
    .filter((project) => canReadProject(getActor(organization, userId), project))
    .map((project) => project.id);

const isEpochStale = (organization, encodedCursor) =>
  encodedCursor !== null && JSON.parse(encodedCursor).epoch !== organization.epoch;

const requireRestoredMembership = (organization, userId, encodedCursor) =>
  requireValue(
    !isEpochStale(organization, encodedCursor) || findMember(organization, userId),
    'membership_not_restored',
  );

const readPage = (organization, userId, encodedCursor, pageSize) => {
  const { epoch, directorySequence, settings, profiles, members } = organization;
  const epochChanged = isEpochStale(organization, encodedCursor);
  const cursor = epochChanged ? null : JSON.parse(encodedCursor);
  const visibleProjectIds = listVisibleProjectIds(organization, userId);
  const sequences = Object.fromEntries(
    visibleProjectIds.map((id) => [id, cursor?.sequences[id] ?? 0]),
  );

  const undelivered = Object.values(organization.rows)
    .flatMap((entries) => [...entries.values()])
    .filter(({ row, sequence }) => sequence > sequences[row.projectId ?? row.id])
    .sort((left, right) => left.sequence - right.sequence);
  const page = undelivered.slice(0, pageSize);
  page.forEach(({ row, sequence }) => (sequences[row.projectId ?? row.id] = sequence));
  const selectRows = (entity) =>
    page.filter((entry) => entry.entity === entity).map(({ row }) => row);

  return {
    changes: {
      directory:
        cursor?.directorySequence === directorySequence
          ? null
          : { organization: settings, profiles, members },
      projects: selectRows('project'),
      events: selectRows('event'),
      evidence: selectRows('evidence'),
      photos: selectRows('photo'),
      auditEntries: selectRows('auditEntry'),
    },
    visibleProjectIds,
    cursor: JSON.stringify({ epoch, directorySequence, sequences }),
    hasMore: undelivered.length > page.length,
    epochChanged,
  };
};

/** Returns the HTTP status of a `/sync` body: the status that all results share, or else 200. */
export const getSyncStatus = ({ results }) =>
  new Set(results.map((result) => result.status)).size === 1 ? results[0].status : 200;

/** Extracts the only part of a multipart body. */
const readMultipartFile = (bytes) =>
  bytes.subarray(bytes.indexOf('\r\n\r\n') + 4, bytes.lastIndexOf('\r\n--'));

export const createSyncRoutes = (accounts, { pageSize }) => {
  const requirePhoto = ({ user, orgId, id }) => {
    const organization = accounts.requireOrganization(orgId, user.id);
    const photo = getRow(organization, 'photo', id);
    const isVisible = listVisibleProjectIds(organization, user.id).includes(photo?.projectId);
    return { organization, photo: requireValue(isVisible && photo, 'not_found') };
  };

  const readOriginal = (request) =>
    requireValue(requirePhoto(request).organization.photoFiles.get(request.id), 'not_found');

  return {
    'POST /sync': ({ user, body: { orgId, cursor, mutations } }) => {
      requireRestoredMembership(accounts.organizations.get(orgId), user.id, cursor);
      const organization = accounts.requireOrganization(orgId, user.id);
      requireValue(mutations.length <= MAX_MUTATIONS_PER_REQUEST, 'limit_exceeded');
      const results = mutations.map((mutation) => applyMutation(organization, user.id, mutation));
      return { results, ...readPage(organization, user.id, cursor, pageSize) };
    },

    'PUT /photos/{id}': (request) => {
      const { organization, photo } = requirePhoto(request);
      const bytes = readMultipartFile(request.bytes);
      requireValue(computeSha256(bytes) === photo.sha256, 'hash_mismatch');
      organization.photoFiles.set(photo.id, bytes);
      const confirmation = { uploadedAt: new Date().toISOString(), hasVariants: true };
      return photo.uploadedAt
        ? photo
        : writeRow(organization, 'photo', { ...photo, ...confirmation });
    },

    'GET /photos/{id}/original': (request) => ({
      contentType: 'image/jpeg',
      bytes: readOriginal(request),
    }),

    'GET /photos/{id}/thumbnail': (request) =>
      readOriginal(request) && { contentType: 'image/jpeg', bytes: THUMBNAIL_BYTES },
  };
};
