import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import TermsDocument from '../../components/account/TermsDocument';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Header from '../../components/Header';
import MoreButton from '../../components/MoreButton';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import TermsFields from '../../components/team/TermsFields';
import useTermsForm from '../../hooks/useTermsForm';
import { showToast } from '../../utils/toast';

/** Its `step` is "write", "preview" or "confirm". Leaving keeps the text as a draft. */
const TermsEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation('team');
  const [step, setStep] = useState('write');
  const form = useTermsForm(route.params.initialTexts);

  const isWriting = step === 'write';
  const { version } = form.values;

  usePreventRemove(!isWriting && !form.isSubmitted, () => setStep('write'));

  useEffect(() => {
    if (form.isSubmitted) {
      showToast(t('terms.published', { version }));
      navigation.goBack();
    }
  }, [form.isSubmitted, navigation, t, version]);

  const showPreview = () => {
    if (form.validateFields(['version', 'body'])) {
      Keyboard.dismiss();
      setStep('preview');
    }
  };

  // A refusal is shown with the fields, where it can be corrected.
  const handlePublish = async () => setStep((await form.submit()) ? 'preview' : 'write');

  const discardAction = isWriting &&
    form.hasDraft && {
      label: t('terms.discard'),
      icon: 'trash-outline',
      isDestructive: true,
      confirmation: {
        title: t('terms.discardTitle'),
        message: t('terms.discardMessage'),
        confirmLabel: t('terms.discard'),
      },
      onPress: () => form.discardDraft().then(navigation.goBack),
    };

  const writingActions = (
    <Button icon="eye-outline" label={t('terms.preview')} onPress={showPreview} />
  );
  const previewActions = (
    <>
      <Button
        variant="secondary"
        label={t('common:actions.edit')}
        onPress={() => setStep('write')}
      />
      <Button label={t('terms.publish')} onPress={() => setStep('confirm')} />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t(isWriting ? 'terms.editorTitle' : 'terms.preview')}
          onBack={navigation.goBack}
          right={<MoreButton title={t('terms.editorTitle')} actions={[discardAction]} />}
        />
      }
      actions={isWriting ? writingActions : previewActions}
    >
      {form.errorText ? (
        <Banner isFullWidth tone="danger" message={form.errorText} />
      ) : (
        <OfflineBanner message={t('terms.offline')} />
      )}
      {isWriting ? <TermsFields form={form} /> : <TermsDocument terms={form.values} />}
      <ConfirmSheet
        isVisible={step === 'confirm'}
        title={t('terms.publishTitle', { version })}
        message={t('terms.publishMessage')}
        confirmLabel={t('terms.publishConfirm')}
        isLoading={form.isSubmitting}
        onConfirm={handlePublish}
        onClose={() => setStep('preview')}
      />
    </Screen>
  );
};

export default TermsEditorScreen;
