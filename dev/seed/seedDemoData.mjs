import { readFile } from 'node:fs/promises';

import dayjs from 'dayjs';

import { ApiClient } from '../support/apiClient.mjs';
import { buildCreateMutation, buildUpdateMutation } from '../support/mutations.mjs';
import { loadDemoPhotos } from './demoPhotos.mjs';
import { DEMO_PASSWORD, DEMO_USERS } from './demoUsers.mjs';
import { createRandom } from './drawing.mjs';

const CATEGORIES = ['Structure', 'Drainage', 'Services', 'Paving', 'Electrical', 'Safety'];
const SITE_SIZE_DEGREES = 0.0012;
const MINUTES_BETWEEN_RECORDS = 13;

async function hasDemoData(addresses) {
  try {
    await new ApiClient(addresses).signIn({ email: DEMO_USERS[0].email, password: DEMO_PASSWORD });
    return true;
  } catch (error) {
    if (error.status === 401) return false;
    throw error;
  }
}

/** Creates the organization and returns an API client for each of its four members. */
async function seedTeam(addresses) {
  const clients = DEMO_USERS.map(() => new ApiClient(addresses));
  const [administrator, manager, agent, viewer] = clients;
  for (const [index, client] of clients.entries()) {
    await client.createAccount({ ...DEMO_USERS[index], password: DEMO_PASSWORD });
    await client.acceptCurrentTerms();
    if (client === administrator) await client.registerOrganization({ name: 'Demo Inspections' });
    else await administrator.addMember(client, DEMO_USERS[index]);
  }
  const settings = await administrator.sendRequest('GET', '/orgs/current');
  await administrator.sendRequest('PUT', '/orgs/current', { ...settings, categories: CATEGORIES });
  return { administrator, manager, agent, viewer };
}

async function seedEvidence(author, demoEvidence, { center, capturedAt, ...fields }) {
  const { title, category, severity, description, status = 'open' } = demoEvidence;
  const { dueDaysAfterCapture } = demoEvidence;
  const random = createRandom(title);
  const evidence = await author.sendMutation(
    buildCreateMutation('evidence', {
      title,
      category,
      severity,
      description,
      lat: center.lat + ((random() - 0.5) * SITE_SIZE_DEGREES) / 2,
      lng: center.lng + (random() - 0.5) * SITE_SIZE_DEGREES * 2,
      accuracyM: 3 + Math.round(random() * 6),
      locationSource: 'gps',
      capturedAt: capturedAt.toISOString(),
      status,
      ...(dueDaysAfterCapture && {
        ownerId: author.user.id,
        dueDate: capturedAt.add(dueDaysAfterCapture, 'day').format('YYYY-MM-DD'),
      }),
      ...fields,
    }),
  );
  for (const [index, jpegBytes] of (await loadDemoPhotos(demoEvidence)).entries()) {
    const takenAt = capturedAt.add(index * 20, 'second').toISOString();
    await author.addPhoto(evidence, jpegBytes, { takenAt });
  }
  return evidence;
}

/** Describes the follow-up of `demoEvent` as a demo event that re-inspects some of `records`. */
function buildFollowUp(demoEvent, previousEventId, records) {
  const { title, siteName, center, evidence, followUp } = demoEvent;
  const reinspections = followUp.reinspections.map((reinspection) => {
    const index = evidence.findIndex((demoEvidence) => demoEvidence.title === reinspection.title);
    const { id: previousEvidenceId, ownerId, dueDate } = records[index];
    return {
      ...evidence[index],
      ...reinspection,
      fields: { previousEvidenceId, ownerId, dueDate },
    };
  });
  return {
    ...followUp,
    title: `Follow-up: ${title}`,
    siteName,
    center,
    previousEventId,
    evidence: reinspections,
  };
}

async function seedEvent({ manager, agent }, demoEvent, projectId) {
  const startTime = dayjs().subtract(demoEvent.startDaysAgo, 'day').startOf('day').hour(9);
  const event = await manager.sendMutation(
    buildCreateMutation('event', {
      projectId,
      title: demoEvent.title,
      siteName: demoEvent.siteName,
      startDate: startTime.format('YYYY-MM-DD'),
      endDate: startTime.add(demoEvent.durationDays - 1, 'day').format('YYYY-MM-DD'),
      assigneeIds: [agent.user.id, manager.user.id],
      previousEventId: demoEvent.previousEventId ?? null,
    }),
  );
  const records = [];
  for (const [index, demoEvidence] of demoEvent.evidence.entries()) {
    const record = await seedEvidence(index % 4 === 1 ? manager : agent, demoEvidence, {
      eventId: event.id,
      center: demoEvent.center,
      capturedAt: startTime.add(index * MINUTES_BETWEEN_RECORDS, 'minute'),
      ...demoEvidence.fields,
    });
    records.push(record);
  }
  if (demoEvent.isClosed) {
    await manager.sendMutation(buildUpdateMutation('event', event, { status: 'closed' }));
  }
  if (demoEvent.followUp) {
    await seedEvent({ manager, agent }, buildFollowUp(demoEvent, event.id, records), projectId);
  }
}

async function seedProject(team, { name, client, description, events, isArchived }) {
  const memberIds = [team.manager, team.agent, team.viewer].map(({ user }) => user.id);
  const project = await team.manager.sendMutation(
    buildCreateMutation('project', { name, client, description, memberIds }),
  );
  for (const demoEvent of events) await seedEvent(team, demoEvent, project.id);
  if (isArchived) {
    await team.manager.sendMutation(
      buildUpdateMutation('project', project, { status: 'archived' }),
    );
  }
}

/**
 * Creates the demo organization through the HTTP API, unless its administrator can already sign in.
 *
 * @param {{ apiUrl: string, inboxUrl: string }} addresses
 */
export async function seedDemoData(addresses) {
  if (await hasDemoData(addresses)) return;
  const team = await seedTeam(addresses);
  const projects = JSON.parse(await readFile(new URL('demoProjects.json', import.meta.url)));
  for (const project of projects) await seedProject(team, project);
}
