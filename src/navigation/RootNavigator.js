import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { openAlert } from '../screens/inbox/open-alert';
import { PushService } from '../services/alerts/push';
import { NAVIGATION_THEME } from '../theme/navigation';
import Frame from './Frame';
import Guard from './Guard';
import { LINKS } from './links';
import { SCREENS } from './screens';
import Stack from './Stack';

const framed = (props) => <Frame screens={SCREENS} {...props} />;
const guarded = (props) => <Guard screen={SCREENS[props.route.name]} {...props} />;

const RootNavigator = () => {
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) return PushService.onOpen((data) => openAlert(navigation, data));
  }, [navigation, ready]);
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      theme={NAVIGATION_THEME}
      linking={LINKS}
      documentTitle={{ formatter: () => 'Field Service' }}
    >
      <Stack.Navigator screens={SCREENS} layout={framed} screenLayout={guarded} screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, { component, options }]) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
