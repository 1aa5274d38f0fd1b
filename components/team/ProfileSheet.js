import { useTranslation } from 'react-i18next';

import usePermissions from '../../hooks/usePermissions';
import { includesPermissions } from '../../utils/team';
import Banner from '../Banner';
import BottomSheet from '../BottomSheet';
import OptionList from '../OptionList';
import { summarizePermissions } from './teamText';

/** A choice among `profiles`, below an optional `warning`. An ungrantable one says why. */
const ProfileSheet = ({ isVisible, profiles, value, warning, onChange, onClose }) => {
  const { t } = useTranslation('team');
  const { permissions: heldPermissions } = usePermissions();

  const options = profiles.map(({ id, name, permissions }) => {
    const isDisabled = !includesPermissions(heldPermissions, permissions);
    const description = isDisabled ? t('profile.notGrantable') : summarizePermissions(permissions);
    return { value: id, label: name, description, isDisabled };
  });

  const handleSelect = (profileId) => {
    onClose();
    onChange(profileId);
  };

  return (
    <BottomSheet isVisible={isVisible} title={t('profile.label')} onClose={onClose}>
      {warning ? <Banner tone="warning" message={warning} /> : null}
      <OptionList role="radio" options={options} selectedValues={[value]} onSelect={handleSelect} />
    </BottomSheet>
  );
};

export default ProfileSheet;
