import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import useApi from './useApi';
import useServerResource from './useServerResource';
import useSession from './useSession';

/** Loads `{ terms, acceptances }` for the current version, again whenever the screen is focused. */
const useTermsAcceptances = () => {
  const api = useApi();
  const navigation = useNavigation();
  const { orgId } = useSession();

  const resource = useServerResource(`termsAcceptances:${orgId}`, async () => {
    const [terms, acceptances] = await Promise.all([
      api.terms.getCurrentTerms(orgId),
      api.terms.listAcceptances(orgId),
    ]);
    return { terms, acceptances };
  });

  useEffect(() => navigation.addListener('focus', resource.reload), [navigation, resource.reload]);

  return resource;
};

export default useTermsAcceptances;
