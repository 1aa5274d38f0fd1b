import DeleteAccountScreen from '../screens/menu/DeleteAccountScreen';
import DevicesScreen from '../screens/menu/DevicesScreen';
import DisplayNameScreen from '../screens/menu/DisplayNameScreen';
import PasswordScreen from '../screens/menu/PasswordScreen';
import SyncStatusScreen from '../screens/menu/SyncStatusScreen';
import TermsPdfScreen from '../screens/menu/TermsPdfScreen';
import TermsScreen from '../screens/menu/TermsScreen';

export default [
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'Devices', component: DevicesScreen },
  { name: 'DisplayName', component: DisplayNameScreen },
  { name: 'Password', component: PasswordScreen },
  { name: 'SyncStatus', component: SyncStatusScreen },
  { name: 'Terms', component: TermsScreen },
  { name: 'TermsPdf', component: TermsPdfScreen },
];
