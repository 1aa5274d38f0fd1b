import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import usePermissions from '../../hooks/usePermissions';
import Row from '../Row';
import RowGroup from '../RowGroup';

/** @type {{ routeName: string, labelKey: string, icon: string, permission: string }[]} */
const ADMINISTRATION_ROWS = [
  {
    routeName: 'Members',
    labelKey: 'team:title',
    icon: 'people-outline',
    permission: 'member.manage',
  },
  {
    routeName: 'OrganizationSettings',
    labelKey: 'team:settings.title',
    icon: 'settings-outline',
    permission: 'member.manage',
  },
  {
    routeName: 'TermsAcceptances',
    labelKey: 'team:terms.title',
    icon: 'shield-checkmark-outline',
    permission: 'member.manage',
  },
  {
    routeName: 'Templates',
    labelKey: 'reports:templates.title',
    icon: 'color-palette-outline',
    permission: 'template.manage',
  },
];

/** The Menu's rows that need a permission. It renders nothing for a user who holds none of them. */
const AdministrationGroup = () => {
  const { t } = useTranslation('menu');
  const navigation = useNavigation();
  const { holdsPermission } = usePermissions();
  const permittedRows = ADMINISTRATION_ROWS.filter(({ permission }) => holdsPermission(permission));

  if (permittedRows.length === 0) return null;

  return (
    <RowGroup title={t('groups.administration')}>
      {permittedRows.map(({ routeName, labelKey, icon }) => (
        <Row
          key={routeName}
          icon={icon}
          label={t(labelKey)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </RowGroup>
  );
};

export default AdministrationGroup;
