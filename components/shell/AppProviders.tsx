import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { iconFont } from '@/components/ui/Icon';
import { fontFiles, paperTheme } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';

import { Stage } from './Stage';

export function AppProviders({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont });
  const loading = useAppSelector(({ bars }) => bars.phase === 'loading');
  const ready = !loading && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="dark" />
        <Stage>{children}</Stage>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
