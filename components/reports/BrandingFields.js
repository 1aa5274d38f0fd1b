import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '../../utils/limits';
import TextField from '../TextField';
import ColorField from './ColorField';
import LogoField from './LogoField';

/** `form` comes from useTemplateForm. */
const BrandingFields = ({ form }) => {
  const { t } = useTranslation('reports');
  const footerInputRef = useRef(null);

  return (
    <>
      <TextField
        label={t('templateForm.name')}
        characterLimit={MAX_LENGTHS.name}
        returnKeyType="done"
        {...form.getFieldProps('name')}
      />
      <LogoField logo={form.logo} />
      <ColorField {...form.getFieldProps('primaryColor')} />
      <TextField
        isOptional
        label={t('templateForm.headerText')}
        characterLimit={MAX_LENGTHS.pageText}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => footerInputRef.current.focus()}
        {...form.getFieldProps('headerText')}
      />
      <TextField
        ref={footerInputRef}
        isOptional
        label={t('templateForm.footerText')}
        characterLimit={MAX_LENGTHS.pageText}
        returnKeyType="done"
        {...form.getFieldProps('footerText')}
      />
    </>
  );
};

export default BrandingFields;
