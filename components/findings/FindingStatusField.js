import { useTranslation } from 'react-i18next';

import { findingStatusStyles } from '../../theme';
import ToneRadioField from '../evidence/ToneRadioField';

/** `isSuperseded` means that the finding has a later record than the edited one. */
const FindingStatusField = ({ value, isSuperseded, onChange }) => {
  const { t } = useTranslation('findings');

  return (
    <ToneRadioField
      label={t('evidence:fields.status')}
      hint={isSuperseded ? t('fields.supersededHint') : undefined}
      optionStyles={findingStatusStyles}
      optionLayout={{ flexBasis: '45%' }}
      getOptionLabel={(status) => t(`status.${status}`)}
      value={value}
      onSelect={onChange}
    />
  );
};

export default FindingStatusField;
