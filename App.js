import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Toasts from './src/components/Toasts';
import RootNavigator from './src/navigation/RootNavigator';
import { queryClient } from './src/services/query-client';
import { startApp } from './src/services/session';
import { colours } from './src/theme';
import { fontFiles } from './src/theme/font-files';

const App = () => {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  useEffect(startApp, []);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          {(fontsLoaded || fontError) && <RootNavigator />}
          <Toasts />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colours.page } });

export default App;
