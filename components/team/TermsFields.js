import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { MAX_LENGTHS } from '../../utils/limits';
import Banner from '../Banner';
import FormScrollView from '../FormScrollView';
import ValidatedField from './ValidatedField';

const MIN_BODY_HEIGHT_RATIO = 0.45;

/** The fields of a `useTermsForm`. */
const TermsFields = ({ form }) => {
  const { t } = useTranslation('team');
  const { height } = useWindowDimensions();

  return (
    <FormScrollView>
      <Banner tone="primary" message={t('terms.formatting')} />
      <ValidatedField
        label={t('terms.version')}
        characterLimit={MAX_LENGTHS.termsVersion}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        {...form.getFieldProps('version')}
      />
      <ValidatedField
        multiline
        scrollEnabled={false}
        label={t('terms.body')}
        hint={form.hasDraft ? t('terms.draftSaved') : undefined}
        characterLimit={MAX_LENGTHS.termsBody}
        inputStyle={{ minHeight: height * MIN_BODY_HEIGHT_RATIO }}
        {...form.getFieldProps('body')}
      />
    </FormScrollView>
  );
};

export default TermsFields;
