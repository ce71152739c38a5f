import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { PushService } from '../services/alerts/push';
import { useSession } from '../stores/session.store';
import { colours, fonts } from '../theme';
import Frame from './Frame';
import Guard from './Guard';
import { linksFrom } from './links';
import { HOMES, SCREENS, screensAt } from './screens';
import Stack from './Stack';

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

const stageOf = ({ restored, user, member }) => restored && (member ? 'member' : user ? 'noWorkspace' : 'signedOut');

const openAlert = (navigation, { taskId, locationId }) => {
  if (taskId) navigation.navigate('TaskDetail', { id: taskId });
  else if (locationId) navigation.navigate('LocationDetail', { id: locationId });
  else {
    const filters = { assigneeId: useSession.getState().member.userId };
    navigation.navigate('Tabs', { screen: 'Tasks', params: { filters } }, { pop: true });
  }
};

const framed = (props) => <Frame screens={SCREENS} {...props} />;
const guarded = (props) => <Guard screen={SCREENS[props.route.name]} {...props} />;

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
      linking={linksFrom(HOMES[stage])}
      documentTitle={{ formatter: () => 'Field Service' }}
    >
      <Stack.Navigator screens={SCREENS} layout={framed} screenLayout={guarded} screenOptions={{ headerShown: false }}>
        {screensAt(stage).map((name) => (
          <Stack.Screen
            key={name}
            navigationKey={stage}
            name={name}
            component={SCREENS[name].component}
            options={SCREENS[name].options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
