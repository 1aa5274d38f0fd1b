import Avatar from '../Avatar';

/**
 * Returns picker options for the active `members`, or for those in `candidateIds` when given, and
 * for those in `selectedIds` even if they have left.
 */
export const createMemberOptions = (members, { candidateIds, selectedIds }) => {
  const isCandidate = ({ status, userId }) =>
    status === 'active' && (candidateIds?.includes(userId) ?? true);

  return members
    .filter((member) => isCandidate(member) || selectedIds.includes(member.userId))
    .map(({ userId, name, profileName }) => ({
      value: userId,
      label: name,
      description: profileName,
      left: <Avatar name={name} />,
    }));
};
