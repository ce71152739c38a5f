import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReady } from '../hooks/useLocal';
import RootNavigator from '../navigation/RootNavigator';
import { keepStreetsAhead } from '../services/basemap/streets-ahead';
import { recoverInterruptedPhotos } from '../services/photos/interrupted-photos';
import { startPhotos } from '../services/photos/photos';
import { reportCrash } from '../services/platform/crash-reports';
import { keepLink, showKeptLink } from '../services/platform/links';

// A component of its own, so that the navigator is not drawn again when the records are ready.
const PhotoRecovery = () => {
  const isReady = useReady();
  useEffect(() => void (isReady && recoverInterruptedPhotos().catch(reportCrash)), [isReady]);
  return null;
};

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
      <PhotoRecovery />
    </GestureHandlerRootView>
  );
};

export default MembersApp;
