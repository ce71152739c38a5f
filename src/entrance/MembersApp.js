import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import RootNavigator from '../navigation/RootNavigator';
import { keepStreetsAhead } from '../services/basemap/streets-ahead';
import { startPhotos } from '../services/photos/photos';
import { showKeptLink } from '../services/platform/links';

/** Everything that only a member sees. */
const MembersApp = () => {
  // Once, and before the navigator's first render, which reads the address.
  useState(showKeptLink);
  useEffect(startPhotos, []);
  useEffect(keepStreetsAhead, []);
  return (
    <GestureHandlerRootView>
      <RootNavigator />
    </GestureHandlerRootView>
  );
};

export default MembersApp;
