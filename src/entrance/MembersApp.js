import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import RootNavigator from '../navigation/RootNavigator';
import { keepStreetsAhead } from '../services/basemap/streets-ahead';
import { startPhotos } from '../services/photos/photos';
import { keepLink, showKeptLink } from '../services/platform/links';

/** Everything that only a member sees. */
const MembersApp = () => {
  // The navigator reads the address in its first render. React may begin that again, so the link goes only afterwards.
  useState(showKeptLink);
  useEffect(() => keepLink(null), []);
  useEffect(startPhotos, []);
  useEffect(keepStreetsAhead, []);
  return (
    <GestureHandlerRootView>
      <RootNavigator />
    </GestureHandlerRootView>
  );
};

export default MembersApp;
