import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { Easing, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useGuardTaps } from '../components/TapGuard';
import { usePlatform } from '../hooks/usePlatform';
import { useSyncToasts } from '../hooks/useSyncToasts';
import InvitationScreen from '../screens/auth/InvitationScreen';
import SetPasswordScreen from '../screens/auth/SetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import InstallWizardScreen from '../screens/installs/InstallWizardScreen';
import RevisionsScreen from '../screens/installs/RevisionsScreen';
import SiteScreen from '../screens/installs/SiteScreen';
import JobScreen from '../screens/job/JobScreen';
import OutcomeScreen from '../screens/outcome/OutcomeScreen';
import EditProfileScreen from '../screens/profile/EditProfileScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import SyncStatusScreen from '../screens/sync/SyncStatusScreen';
import ArticleScreen from '../screens/training/ArticleScreen';
import TrainingScreen from '../screens/training/TrainingScreen';
import { selectLastSignOut, selectUser } from '../store/session';
import { useColors, useIsDarkTheme } from '../theme';
import TabNavigator from './TabNavigator';
import { useNotificationRouting } from './useNotificationRouting';

const Stack = createStackNavigator();

const TRANSITION = {
  animation: 'timing',
  config: { duration: 250, easing: Easing.out(Easing.cubic) },
};

const getDispatchId = ({ params }) => params.dispatchId;
const getSiteId = ({ params }) => params.siteId;

function useNavigationTheme() {
  const colors = useColors();
  const dark = useIsDarkTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, ...colors },
    }),
    [colors, dark],
  );
}

const AuthStack = ({ screenOptions }) => {
  const hasSignedInBefore = useSelector(
    state => selectLastSignOut(state) !== null,
  );

  return (
    <Stack.Navigator
      initialRouteName={hasSignedInBefore ? 'SignIn' : 'Invitation'}
      screenOptions={screenOptions}
    >
      <Stack.Screen name="Invitation" component={InvitationScreen} />
      <Stack.Screen name="ForgotPassword" component={InvitationScreen} />
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
};

const MainStack = ({ screenOptions }) => {
  const guardTaps = useGuardTaps();

  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      screenListeners={{ focus: guardTaps }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Job" component={JobScreen} getId={getDispatchId} />
      <Stack.Screen
        name="Outcome"
        component={OutcomeScreen}
        getId={getDispatchId}
      />
      <Stack.Screen
        name="Install"
        component={InstallWizardScreen}
        getId={getSiteId}
      />
      <Stack.Screen name="Site" component={SiteScreen} getId={getSiteId} />
      <Stack.Screen name="Revisions" component={RevisionsScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Training" component={TrainingScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
    </Stack.Navigator>
  );
};

const RootNavigator = () => {
  const { splash } = usePlatform();
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const isSignedIn = useSelector(state => selectUser(state) !== null);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    transitionSpec: { open: TRANSITION, close: TRANSITION },
    ...(isMotionReduced && { animation: 'none' }),
  };

  useSyncToasts();
  useNotificationRouting(navigationRef, isReady && isSignedIn);

  const handleReady = () => {
    setIsReady(true);
    splash.hideSplash();
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={handleReady}
    >
      {isSignedIn ? (
        <MainStack screenOptions={screenOptions} />
      ) : (
        <AuthStack screenOptions={screenOptions} />
      )}
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default RootNavigator;
