import dayjs from 'dayjs';

/** Every permission, grouped as the profile editor shows them. */
export const PERMISSION_GROUPS = {
  evidence: ['evidence.create', 'evidence.editOwn', 'evidence.editAny', 'evidence.delete'],
  work: ['project.manage', 'event.manage', 'report.export'],
  organization: ['template.manage', 'member.manage'],
};

export const ALL_PERMISSIONS = Object.values(PERMISSION_GROUPS).flat();

/** Returns whether `heldPermissions` has all of `permissions`, which granting them requires. */
export const includesPermissions = (heldPermissions, permissions) =>
  permissions.every((permission) => heldPermissions.includes(permission));

const isAdministrator = ({ status, profile }) =>
  status === 'active' && includesPermissions(profile?.permissions ?? [], ALL_PERMISSIONS);

/**
 * Joins the server's members and profiles. Members are sorted by status, then `name`. The resulting
 * `profiles` omit custom ones, and are sorted from most to fewest permissions.
 */
export const buildTeam = ({ members, profiles }) => {
  const joinedMembers = members.map((member) => ({
    ...member,
    name: member.displayName ?? member.email ?? '',
    profile: profiles.find(({ id }) => id === member.profileId) ?? null,
    isInviteExpired: member.status === 'invited' && dayjs().isAfter(member.inviteExpiresAt),
  }));
  const administratorCount = joinedMembers.filter(isAdministrator).length;
  const countHolders = (profile) =>
    members.filter(({ status, profileId }) => status !== 'removed' && profileId === profile.id)
      .length;

  return {
    members: joinedMembers
      .map((member) => ({
        ...member,
        isLastAdministrator: administratorCount === 1 && isAdministrator(member),
      }))
      .sort(
        (left, right) =>
          left.status.localeCompare(right.status) || left.name.localeCompare(right.name),
      ),
    profiles: profiles
      .filter(({ customForUserId }) => customForUserId === null)
      .map((profile) => ({ ...profile, memberCount: countHolders(profile) }))
      .sort((left, right) => right.permissions.length - left.permissions.length),
  };
};

/**
 * Returns the grantable profile with the fewest permissions that can add and edit evidence, if any.
 *
 * @param {object[]} profiles From `buildTeam`.
 * @param {string[]} heldPermissions
 */
export const findDefaultInviteProfile = (profiles, heldPermissions) =>
  profiles.findLast(
    ({ permissions }) =>
      includesPermissions(permissions, ['evidence.create', 'evidence.editOwn']) &&
      !permissions.includes('member.manage') &&
      includesPermissions(heldPermissions, permissions),
  );
