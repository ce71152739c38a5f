import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import JoinScreen from '../screens/auth/JoinScreen';
import RegisterScreen from '../screens/auth/RegisterScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import WorkspaceSetupScreen from '../screens/auth/WorkspaceSetupScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import { NAVIGATION_THEME } from '../theme/navigation';
import { APP_SCHEME } from '../utils/invites';

const Stack = createNativeStackNavigator();

// Each stage begins at its first screen. An invite's screen has no path, and so stays at the link that opened it.
const STAGES = {
  invited: [{ name: 'Join', component: JoinScreen }],
  signedOut: [
    { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
    { name: 'Register', component: RegisterScreen, path: 'register' },
    { name: 'ResetPassword', component: ResetPasswordScreen, path: 'reset-password' },
  ],
  noWorkspace: [
    { name: 'WorkspaceSetup', component: WorkspaceSetupScreen, path: 'set-up' },
    { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'set-up/delete-account' },
  ],
};

export const SIGNED_OUT_PATHS = Object.values(STAGES).flatMap((screens) => screens.flatMap(({ path }) => path ?? []));

const linksOf = (screens) => ({
  enabled: Boolean(screens[0].path),
  prefixes: [APP_SCHEME],
  config: {
    initialRouteName: screens[0].name,
    screens: Object.fromEntries(screens.map(({ name, path }) => [name, path ?? ''])),
  },
});

/** The screens of someone who is not yet a member. Give it the `stage` as its key too. */
const SignedOutNavigator = ({ stage }) => (
  <NavigationContainer
    theme={NAVIGATION_THEME}
    linking={linksOf(STAGES[stage])}
    documentTitle={{ formatter: () => 'Field Service' }}
  >
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {STAGES[stage].map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  </NavigationContainer>
);

export default SignedOutNavigator;
