import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { PushService } from '../services/alerts/push';
import { useSession } from '../stores/session.store';
import { colours, fonts } from '../theme';
import { linksFrom } from './links';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();

const regular = { fontFamily: fonts.regular, fontWeight: 'normal' };
const THEME = {
  dark: true,
  colors: {
    ...DarkTheme.colors,
    primary: colours.cream,
    text: colours.cream,
    background: colours.page,
    card: colours.card,
    border: colours.edge,
  },
  fonts: { regular, medium: regular, bold: regular, heavy: regular },
};

const OPTIONS = { VisitLog: { animation: 'slide_from_bottom' } };

const stageOf = ({ restored, user, member }) => restored && (member ? 'member' : user ? 'noWorkspace' : 'signedOut');

const openAlert = (navigation, { taskId, locationId }) => {
  if (taskId) navigation.navigate('TaskDetail', { id: taskId });
  else if (locationId) navigation.navigate('LocationDetail', { id: locationId });
  else {
    const filters = { assigneeId: useSession.getState().member.userId };
    navigation.navigate('Tabs', { screen: 'Tasks', params: { filters } }, { pop: true });
  }
};

const RootNavigator = () => {
  const stage = useSession(stageOf);
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready && stage === 'member') return PushService.onOpen((data) => openAlert(navigation, data));
  }, [navigation, ready, stage]);
  if (!stage) return null;
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      theme={THEME}
      linking={linksFrom(Object.keys(SCREENS[stage])[0])}
      documentTitle={{ formatter: () => 'Field Service' }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS[stage]).map(([name, component]) => (
          <Stack.Screen key={name} navigationKey={stage} name={name} component={component} options={OPTIONS[name]} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
