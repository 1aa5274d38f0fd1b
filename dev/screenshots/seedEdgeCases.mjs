import { loadDemoPhotos } from '../seed/demoPhotos.mjs';
import { DEMO_PASSWORD } from '../seed/demoUsers.mjs';
import { ApiClient } from '../support/apiClient.mjs';

export const LONG_TEXT_EMAIL = 'maria.aparecida.vasconcelos-albuquerque@engineering.example.com';
export const DEPUTY_EMAIL = 'deputy@example.com';
export const CONTRACTOR_EMAIL = 'contractor@example.com';
export const FOUNDER_EMAIL = 'founder@example.com';

const LONG_RECORD = {
  title:
    'Spalling and exposed reinforcement on the underside of the northern approach span, between piers 14 and 15',
  category: 'Reinforced and prestressed concrete superstructure',
  description: 'The cover has delaminated and the outer bars have lost section. '.repeat(8).trim(),
  severity: 'medium',
  lat: -33.85678,
  lng: -151.21529,
  accuracyM: 140,
  locationSource: 'gps',
  isLocationMocked: true,
  dueDate: '2026-01-20',
  capturedAt: new Date().toISOString(),
};

export async function registerAccount(addresses, email, displayName) {
  const client = new ApiClient(addresses);
  await client.createAccount({ email, displayName, password: DEMO_PASSWORD });
  await client.acceptCurrentTerms();
  return client;
}

/** Creates an organization with two administrators and no projects. */
async function seedEmptyOrganization(addresses) {
  const founder = await registerAccount(addresses, FOUNDER_EMAIL, 'Ines Duarte');
  await founder.registerOrganization({ name: 'Harbour Surveys' });
  const surveyor = await registerAccount(addresses, 'surveyor@example.com', 'Owen Price');
  await founder.addMember(surveyor, { profileName: 'Administrator' });
  return { founder, surveyor };
}

/** Creates an organization with long text, and the rows that sync failure scenes change. */
async function seedLongTextOrganization(addresses) {
  const administrator = await registerAccount(
    addresses,
    LONG_TEXT_EMAIL,
    'Maria Aparecida dos Santos Vasconcelos-Albuquerque',
  );
  await administrator.registerOrganization({
    name: 'Vasconcelos, Albuquerque & Partners Consulting Structural Engineers',
  });

  const project = await administrator.createRow('project', {
    name: 'Estuary Crossing and Northern Approach Viaduct Principal Inspection Programme',
    client: 'Department for Regional Infrastructure, Transport and Coastal Defence',
    description: LONG_RECORD.description,
  });
  const event = await administrator.createRow('event', {
    projectId: project.id,
    title: 'Underside inspection of spans 12 to 19 by rope access during the night closure',
    siteName: 'Northern approach viaduct, seaward side, below the service walkway',
    startDate: '2025-12-29',
    endDate: '2026-01-09',
  });
  const eventId = event.id;
  const record = await administrator.createRow('evidence', {
    ...LONG_RECORD,
    eventId,
    ownerId: administrator.user.id,
  });
  const [jpegBytes] = await loadDemoPhotos({ scene: 'rust', title: record.title });
  await administrator.addPhoto(record, jpegBytes, { caption: LONG_RECORD.title });
  const duplicate = await administrator.createRow('evidence', {
    eventId,
    title: 'Duplicate record',
  });
  await administrator.updateRow('evidence', duplicate, { deleted: true });

  const deputy = await registerAccount(addresses, DEPUTY_EMAIL, 'Sam Patel');
  await administrator.addMember(deputy, { profileName: 'Administrator' });

  const contractor = await registerAccount(addresses, CONTRACTOR_EMAIL, 'Tom Reid');
  await administrator.addMember(contractor, {
    profileName: 'Field agent',
    projectIds: [project.id],
  });
  const contractorEvent = await administrator.createRow('event', {
    projectId: project.id,
    title: 'Deck survey',
  });
  const contractorRecord = await contractor.createRow('evidence', {
    eventId: contractorEvent.id,
    title: 'Loose handrail',
    capturedAt: LONG_RECORD.capturedAt,
  });
  return { administrator, contractor, contractorEvent, contractorRecord };
}

/** Creates an organization with one record, for a scene that changes rows on the server. */
export async function seedSingleRecord(backend, email) {
  const client = await registerAccount(backend, email, 'Elena Rossi');
  await client.registerOrganization({ name: 'Rossi Surveys' });

  const project = await client.createRow('project', { name: 'Riverside Depot' });
  const event = await client.createRow('event', {
    projectId: project.id,
    title: 'Retaining wall survey',
  });
  const record = await client.createRow('evidence', {
    eventId: event.id,
    title: 'Drain cover displaced',
    category: 'Drainage',
    severity: 'high',
    capturedAt: new Date().toISOString(),
  });
  const [jpegBytes] = await loadDemoPhotos({ scene: 'drain', title: record.title });
  const addPhoto = (bytes = jpegBytes) => client.addPhoto(record, bytes);
  return { client, project, event, record, jpegBytes, addPhoto };
}

/** Creates the organizations that the demo data lacks, and returns their clients and rows. */
export async function seedEdgeCases(addresses) {
  return {
    ...(await seedLongTextOrganization(addresses)),
    ...(await seedEmptyOrganization(addresses)),
  };
}
