/**
 * @typedef {{ userId: string, permissions: string[] }} Actor
 *
 * @typedef {object} Target
 * @property {{ status: string, memberIds: string[] }} [project] Defaults to `event.project`.
 * @property {{ status: string, project?: object }} [event]
 * @property {{ authorId: string }} [evidence]
 */

const IN_PROJECT = { needsActiveProject: true };
const IN_EVENT = { ...IN_PROJECT, needsOpenEvent: true };

/** Any one of the permissions in `any` allows the action. `own` adds those for the author. */
const ACTION_RULES = {
  'project.create': { any: ['project.manage'] },
  'project.edit': { any: ['project.manage'] },
  'event.create': { any: ['event.manage'], ...IN_PROJECT },
  'event.edit': { any: ['event.manage'], ...IN_PROJECT },
  'evidence.create': { any: ['evidence.create'], ...IN_EVENT },
  'evidence.edit': { any: ['evidence.editAny'], own: ['evidence.editOwn'], ...IN_EVENT },
  'evidence.delete': { any: ['evidence.delete'], own: ['evidence.editOwn'], ...IN_EVENT },
  'photo.create': {
    any: ['evidence.editAny'],
    own: ['evidence.create', 'evidence.editOwn'],
    ...IN_EVENT,
  },
};

/** @param {Actor} actor */
export const canReadProject = ({ userId, permissions }, project) =>
  permissions.includes('project.manage') || project.memberIds.includes(userId);

/**
 * Predicts the server's row-level security decision, so that screens offer only allowed actions.
 * `evidence.delete` also covers restoring.
 *
 * @param {Actor} actor
 * @param {keyof typeof ACTION_RULES} action
 * @param {Target} [target]
 * @returns {'permission_denied' | 'project_archived' | 'event_closed' | null} Null when allowed.
 */
export const getDenialCode = (actor, action, target = {}) => {
  const { any, own = [], needsActiveProject, needsOpenEvent } = ACTION_RULES[action];
  const { event, evidence, project = event?.project } = target;
  const holdsPermission = (name) => actor.permissions.includes(name);
  const sufficientPermissions = evidence?.authorId === actor.userId ? [...any, ...own] : any;

  if (
    !sufficientPermissions.some(holdsPermission) ||
    (project && !canReadProject(actor, project))
  ) {
    return 'permission_denied';
  }
  if (needsActiveProject && project?.status === 'archived') {
    return 'project_archived';
  }
  if (needsOpenEvent && event?.status === 'closed' && !holdsPermission('event.manage')) {
    return 'event_closed';
  }
  return null;
};
