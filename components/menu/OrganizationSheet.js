import { useTranslation } from 'react-i18next';

import useAsyncAction from '../../hooks/useAsyncAction';
import useSession from '../../hooks/useSession';
import useSessionStore from '../../hooks/useSessionStore';
import { showErrorToast } from '../../utils/toast';
import Avatar from '../Avatar';
import Button from '../Button';
import PickerSheet from '../PickerSheet';

/** Switches between the user's organizations. */
const OrganizationSheet = ({ isVisible, onAdd, onClose }) => {
  const { t } = useTranslation('menu');
  const { orgId, organizations } = useSession();
  const selectOrganization = useSessionStore((state) => state.selectOrganization);
  const selection = useAsyncAction(selectOrganization, { onError: showErrorToast });

  return (
    <PickerSheet
      isVisible={isVisible}
      title={t('organizations.title')}
      options={organizations.map(({ id, name, profileName }) => ({
        value: id,
        label: name,
        description: profileName,
        left: <Avatar name={name} />,
      }))}
      value={orgId}
      actions={
        <Button variant="secondary" icon="add" label={t('organizations.add')} onPress={onAdd} />
      }
      onChange={(selectedOrgId) => selectedOrgId !== orgId && selection.run(selectedOrgId)}
      onClose={onClose}
    />
  );
};

export default OrganizationSheet;
