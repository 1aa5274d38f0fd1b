import useLocalQuery from './useLocalQuery';
import useSession from './useSession';

/** Returns the selected organization's active and removed members, each with a non-null `name`. */
const useMembers = () => {
  const { orgId } = useSession();
  const { data = [] } = useLocalQuery(({ directory }) => directory.listMembers(orgId), [orgId]);

  return data.map((member) => ({ ...member, name: member.displayName ?? member.email }));
};

export default useMembers;
