import AccountSetupScreen from '../screens/account/AccountSetupScreen';
import EmailLinkScreen from '../screens/account/EmailLinkScreen';
import EnterCodeScreen from '../screens/account/EnterCodeScreen';
import LaunchScreen from '../screens/account/LaunchScreen';
import NewPasswordScreen from '../screens/account/NewPasswordScreen';
import OrganizationSetupScreen from '../screens/account/OrganizationSetupScreen';
import SignInScreen from '../screens/account/SignInScreen';
import TermsGateScreen from '../screens/account/TermsGateScreen';
import MenuScreen from '../screens/menu/MenuScreen';
import eventRoutes from './eventRoutes';
import evidenceRoutes from './evidenceRoutes';
import mapRoutes from './mapRoutes';
import menuRoutes from './menuRoutes';
import projectRoutes from './projectRoutes';
import reportRoutes from './reportRoutes';
import TabNavigator from './TabNavigator';
import teamRoutes from './teamRoutes';

const signInRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'EmailLink', component: EmailLinkScreen },
  { name: 'EnterCode', component: EnterCodeScreen },
];

const launchRoutes = [{ name: 'Launch', component: LaunchScreen }];

/** The screens that exist in each stage. A stage opens on its first route. */
export const ROUTES_BY_STAGE = {
  starting: launchRoutes,
  failed: launchRoutes,
  signedOut: signInRoutes,
  locked: signInRoutes,
  passwordReset: [{ name: 'NewPassword', component: NewPasswordScreen }],
  termsGate: [{ name: 'TermsGate', component: TermsGateScreen }],
  accountSetup: [{ name: 'AccountSetup', component: AccountSetupScreen }],
  organizationSetup: [
    { name: 'OrganizationSetup', component: OrganizationSetupScreen },
    { name: 'Menu', component: MenuScreen },
    ...menuRoutes,
  ],
  main: [
    { name: 'Tabs', component: TabNavigator },
    { name: 'OrganizationSetup', component: OrganizationSetupScreen },
    ...projectRoutes,
    ...eventRoutes,
    ...evidenceRoutes,
    ...mapRoutes,
    ...reportRoutes,
    ...teamRoutes,
    ...menuRoutes,
  ],
};

/** Returns the key of ROUTES_BY_STAGE for a state of the session store. */
export const selectStage = (state) => {
  const { status, user, orgId, unacceptedTerms, isTermsGateDeferred, isResettingPassword } = state;
  if (status !== 'signedIn') return status;
  // This comes first because the server allows a reset only shortly after the link is redeemed.
  if (isResettingPassword && user.displayName) return 'passwordReset';
  if (unacceptedTerms && !isTermsGateDeferred) return 'termsGate';
  if (!user.displayName) return 'accountSetup';
  return orgId ? 'main' : 'organizationSetup';
};
