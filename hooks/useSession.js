import { useShallow } from 'zustand/react/shallow';

import useSessionStore from './useSessionStore';

/** Returns the user, their organizations and the selected one (null without a membership). */
const useSession = () =>
  useSessionStore(
    useShallow(({ user, orgId, organizations }) => ({
      user,
      orgId,
      organization: organizations.find(({ id }) => id === orgId) ?? null,
      organizations,
    })),
  );

export default useSession;
