import { hash, randomUUID } from 'node:crypto';

/** Every writable field of each entity, with the value that it takes when the caller omits it. */
const DEFAULT_DATA = {
  project: {
    name: 'Riverside Depot',
    client: null,
    description: null,
    status: 'active',
    memberIds: [],
  },
  event: {
    projectId: null,
    title: 'Retaining wall survey',
    siteName: null,
    startDate: '2026-01-08',
    endDate: null,
    status: 'open',
    assigneeIds: [],
    previousEventId: null,
  },
  evidence: {
    eventId: null,
    title: 'Vertical crack at bay 3',
    category: null,
    description: '',
    severity: null,
    lat: null,
    lng: null,
    accuracyM: null,
    capturedAt: '2026-01-08T10:42:00Z',
    locationSource: 'none',
    isLocationMocked: false,
    aiImproved: false,
    status: 'open',
    ownerId: null,
    dueDate: null,
    previousEvidenceId: null,
    deleted: false,
  },
  photo: {
    evidenceId: null,
    width: 640,
    height: 480,
    sha256: null,
    byteSize: null,
    lat: null,
    lng: null,
    accuracyM: null,
    isLocationMocked: false,
    takenAt: null,
    captureSource: 'camera',
    caption: null,
    markup: [],
    deleted: false,
  },
};

export function buildCreateMutation(entity, data) {
  return {
    mutationId: randomUUID(),
    entity,
    id: randomUUID(),
    baseVersion: 0,
    data: { ...DEFAULT_DATA[entity], ...data },
  };
}

/** Builds the mutation that adds a photo, taken at the time and position of the record `evidence`. */
export function buildPhotoMutation(evidence, jpegBytes, data) {
  return buildCreateMutation('photo', {
    evidenceId: evidence.id,
    sha256: hash('sha256', jpegBytes),
    byteSize: jpegBytes.length,
    lat: evidence.lat,
    lng: evidence.lng,
    accuracyM: evidence.accuracyM,
    takenAt: evidence.capturedAt,
    ...data,
  });
}

/** Builds the mutation that applies `changes` to the server's copy `row`. */
export function buildUpdateMutation(entity, row, changes) {
  const writableFields = Object.fromEntries(
    Object.keys(DEFAULT_DATA[entity]).map((field) => [field, row[field]]),
  );
  return {
    mutationId: randomUUID(),
    entity,
    id: row.id,
    baseVersion: row.version,
    data: { ...writableFields, ...changes },
  };
}
