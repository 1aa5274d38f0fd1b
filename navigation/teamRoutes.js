import AdministrationGuard from '../components/team/AdministrationGuard';
import InviteScreen from '../screens/team/InviteScreen';
import MemberDetailScreen from '../screens/team/MemberDetailScreen';
import MemberPermissionsScreen from '../screens/team/MemberPermissionsScreen';
import MembersScreen from '../screens/team/MembersScreen';
import OrganizationSettingsScreen from '../screens/team/OrganizationSettingsScreen';
import ProfileFormScreen from '../screens/team/ProfileFormScreen';
import TermsAcceptancesScreen from '../screens/team/TermsAcceptancesScreen';
import TermsEditorScreen from '../screens/team/TermsEditorScreen';

const layout = ({ children }) => <AdministrationGuard>{children}</AdministrationGuard>;

export default [
  { name: 'Invite', component: InviteScreen },
  { name: 'MemberDetail', component: MemberDetailScreen },
  { name: 'MemberPermissions', component: MemberPermissionsScreen },
  { name: 'Members', component: MembersScreen },
  { name: 'OrganizationSettings', component: OrganizationSettingsScreen },
  { name: 'ProfileForm', component: ProfileFormScreen },
  { name: 'TermsAcceptances', component: TermsAcceptancesScreen },
  { name: 'TermsEditor', component: TermsEditorScreen },
].map((route) => ({ ...route, layout }));
