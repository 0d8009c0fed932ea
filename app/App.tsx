import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { CrashBoundary } from './src/components/feedback/CrashBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';
import { persistor, store } from './src/redux/store';
import { ThemeProvider } from './src/themes/ThemeProvider';

export function App() {
  return (
    <CrashBoundary>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <ThemeProvider>
                <RootNavigator />
              </ThemeProvider>
            </PersistGate>
          </Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </CrashBoundary>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
