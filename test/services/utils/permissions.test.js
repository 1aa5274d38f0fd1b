import { canReadProject, getDenialCode } from '../../../utils/permissions';
import { cases, columns, profiles } from '../../fixtures/permissionCases.json';

const USER_ID = 'user';

const APP_ACTIONS = {
  createProject: 'project.create',
  editProject: 'project.edit',
  createEvent: 'event.create',
  editEvent: 'event.edit',
  createEvidence: 'evidence.create',
  editEvidence: 'evidence.edit',
  deleteEvidence: 'evidence.delete',
  restoreEvidence: 'evidence.delete',
  addPhoto: 'photo.create',
  editPhoto: 'evidence.edit',
};

const parseCase = (values) => {
  const row = Object.fromEntries(columns.map((name, index) => [name, values[index]]));
  const project = { status: row.project, memberIds: row.isProjectMember ? [USER_ID] : [] };
  return {
    ...row,
    name: values.join(', '),
    // A user has no permissions in another organization, and the app never holds its rows, so it
    // has no counterpart of `parent_missing`.
    actor: { userId: USER_ID, permissions: row.isSameOrganization ? profiles[row.profile] : [] },
    expected: row.expected === 'parent_missing' ? 'permission_denied' : row.expected,
    target: {
      event: { status: row.event, project },
      evidence: { authorId: row.record === 'own' ? USER_ID : 'other' },
    },
  };
};

const parsedCases = cases.map(parseCase);

it.each(parsedCases.filter(({ action }) => action === 'readEvidence'))(
  'canReadProject: $name',
  ({ actor, target, expected }) => {
    expect(canReadProject(actor, target.event.project)).toBe(expected === 'allowed');
  },
);

it.each(parsedCases.filter(({ action }) => action !== 'readEvidence'))(
  'getDenialCode: $name',
  ({ actor, action, target, expected }) => {
    expect(getDenialCode(actor, APP_ACTIONS[action], target) ?? 'allowed').toBe(expected);
  },
);
