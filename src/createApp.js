import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from './components/ThemeProvider.js';
import { LibraryGate, ServicesContext, startLibrary, ToastHost } from './features/designs/index.js';
import { startSync } from './features/sync/index.js';
import { Navigator } from './screens/Navigator.js';
import { createStore } from './store.js';

/** Returns the root component. `services` has the shape of createServices in services.js. */
export function createApp(services) {
  const store = createStore(services);
  store.dispatch(startLibrary()).then(() => store.dispatch(startSync()));
  const PdfHost = services.pdfRenderer.Host;

  return function Lotwire() {
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ThemeProvider>
                <StatusBar style="light" />
                {PdfHost && <PdfHost />}
                <LibraryGate>
                  <Navigator />
                </LibraryGate>
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ServicesContext>
      </Provider>
    );
  };
}
