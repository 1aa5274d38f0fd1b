import { useNavigation } from '@react-navigation/native';

import usePermissions from '../../hooks/usePermissions';
import Header from '../Header';
import NotPermittedState from '../NotPermittedState';
import Screen from '../Screen';

/** Replaces a screen while the user lacks `member.manage`, which they can lose while it is open. */
const AdministrationGuard = ({ children }) => {
  const navigation = useNavigation();
  const { holdsPermission } = usePermissions();

  if (holdsPermission('member.manage')) return children;

  return (
    <Screen header={<Header onBack={navigation.goBack} />}>
      <NotPermittedState />
    </Screen>
  );
};

export default AdministrationGuard;
