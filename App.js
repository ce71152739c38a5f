import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import Toasts from './src/components/Toasts';
import TouchGuard from './src/components/TouchGuard';
import Entrance from './src/entrance/Entrance';
import { useToastQueue } from './src/hooks/useToastQueue';
import { startAlerts } from './src/services/alerts';
import { reportCrash } from './src/services/platform/crash-reports';
import { startLivePosition } from './src/services/position/live-position';
import { followPosition } from './src/services/position/position';
import { queryClient } from './src/services/api/query-client';
import { resumeSession } from './src/services/session/session';
import { useBrowser } from './src/stores/browser.store';
import { colours } from './src/theme';
import { fontFiles } from './src/theme/font-files';

const WithToasts = ({ children }) => (
  <Toasts queue={useToastQueue()} lowerBy={useBrowser(({ bannerHeight }) => bannerHeight)}>
    {children}
  </Toasts>
);

const App = () => {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  useEffect(startAlerts, []);
  useEffect(startLivePosition, []);
  useEffect(followPosition, []);
  useEffect(resumeSession, []);
  return (
    <View style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <TouchGuard>
            <WithToasts>
              <ErrorBoundary onError={reportCrash}>{(fontsLoaded || fontError) && <Entrance />}</ErrorBoundary>
            </WithToasts>
          </TouchGuard>
        </QueryClientProvider>
      </SafeAreaProvider>
    </View>
  );
};

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colours.page } });

export default App;
