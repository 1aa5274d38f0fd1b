import { useTranslation } from 'react-i18next';

import { severityStyles } from '../../theme';
import ToneRadioField from './ToneRadioField';

/** Selecting the current severity clears it. */
const SeverityField = ({ value, onChange }) => {
  const { t } = useTranslation('evidence');

  return (
    <ToneRadioField
      label={t('fields.severity')}
      optionStyles={severityStyles}
      optionLayout={{ minWidth: '31%' }}
      getOptionLabel={(severity) => t(`common:severity.${severity}`)}
      value={value}
      onSelect={(severity) => onChange(severity === value ? null : severity)}
    />
  );
};

export default SeverityField;
