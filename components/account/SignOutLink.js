import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useSessionStore from '../../hooks/useSessionStore';
import PromptLink from './PromptLink';
import SignOutSheet from './SignOutSheet';

/** Names the current account and offers to leave it. */
const SignOutLink = () => {
  const { t } = useTranslation('account');
  const email = useSessionStore((state) => state.email);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <PromptLink
        prompt={t('signOut.prompt', { email })}
        label={t('signOut.useAnotherAccount')}
        onPress={() => setIsConfirming(true)}
      />
      <SignOutSheet isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
};

export default SignOutLink;
