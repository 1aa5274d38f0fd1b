import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AccountLayout from '../../components/account/AccountLayout';
import FormError from '../../components/account/FormError';
import {
  getSubmitKeyProps,
  INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '../../components/account/inputProps';
import LockedBanner from '../../components/account/LockedBanner';
import PromptLink from '../../components/account/PromptLink';
import SignOutLink from '../../components/account/SignOutLink';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import useAsyncAction from '../../hooks/useAsyncAction';
import useSendMagicLink from '../../hooks/useSendMagicLink';
import useSessionStore from '../../hooks/useSessionStore';
import useTextForm from '../../hooks/useTextForm';
import { spacing } from '../../theme';
import { FIELD_RULES } from '../../utils/accountFields';

/** Also serves as the lock that follows a revoked session. */
const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation('account');
  const isLocked = useSessionStore((state) => state.status === 'locked');
  const lockedEmail = useSessionStore((state) => state.email);
  const hasInvite = useSessionStore((state) => state.inviteCode !== null);
  const signInWithPassword = useSessionStore((state) => state.signInWithPassword);
  const linkRequest = useAsyncAction(useSendMagicLink());
  const passwordRef = useRef(null);
  const form = useTextForm({
    rules: { email: FIELD_RULES.email, password: FIELD_RULES.existingPassword },
    initialTexts: { email: lockedEmail },
    onSubmit: (values) => {
      linkRequest.reset();
      return signInWithPassword(values);
    },
  });
  const { email } = form.values;

  const handleLinkPress = async () => {
    const params = { email, purpose: 'signIn' };
    if (form.validateFields(['email']) && (await linkRequest.run(params))) {
      navigation.navigate('EnterCode', params);
    }
  };

  const footer = isLocked ? (
    <SignOutLink />
  ) : (
    <PromptLink
      prompt={t('signIn.newPrompt')}
      label={t('signIn.createAccount')}
      onPress={() => navigation.navigate('EmailLink', { email, purpose: 'createAccount' })}
    />
  );

  return (
    <AccountLayout
      title={t(isLocked ? 'locked.title' : 'signIn.title')}
      subtitle={t(isLocked ? 'locked.subtitle' : 'signIn.subtitle')}
      footer={footer}
    >
      {isLocked && <LockedBanner />}
      {hasInvite && <Banner tone="primary" icon="mail-open" message={t('signIn.invite')} />}
      <View style={styles.fields}>
        <TextField
          hasFloatingLabel
          label={t('fields.email')}
          {...INPUT_PROPS.email}
          {...form.getFieldProps('email')}
          {...NEXT_KEY_PROPS}
          onSubmitEditing={() => passwordRef.current.focus()}
        />
        <TextField
          ref={passwordRef}
          hasFloatingLabel
          label={t('fields.password')}
          {...INPUT_PROPS.existingPassword}
          {...form.getFieldProps('password')}
          {...getSubmitKeyProps(form)}
        />
      </View>
      <PromptLink
        label={t('signIn.recoverAccount')}
        onPress={() => navigation.navigate('EmailLink', { email, purpose: 'recoverAccount' })}
        style={styles.resetLink}
      />
      <FormError message={form.errorText ?? linkRequest.errorText} />
      <View style={styles.buttons}>
        <Button label={t('signIn.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
        <Button
          variant="secondary"
          icon="mail-outline"
          label={t('signIn.sendLink')}
          isLoading={linkRequest.isRunning}
          onPress={handleLinkPress}
        />
      </View>
    </AccountLayout>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.gutter, marginTop: spacing.xs },
  resetLink: { alignSelf: 'flex-end', marginTop: -spacing.lg, marginBottom: -spacing.xs },
  buttons: { gap: spacing.md },
});

export default SignInScreen;
