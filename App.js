import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { AboveKeyboard } from './src/components/AboveKeyboard';
import { FeedbackProvider } from './src/components/Feedback';
import { PhoneTheme } from './src/components/PhoneTheme';
import { TapGuard } from './src/components/taps/TapGuard';
import { copiesFolder } from './src/hooks/backup/copiesFolder';
import { openWorkshop } from './src/redux/commands/workshop';
import { openDeviceStorage } from './src/redux/storage/deviceStorage';
import { createStore } from './src/redux/store';
import { Root } from './src/screens/navigation/Root';

export default function App() {
  const [store] = useState(() =>
    createStore({ openStorage: openDeviceStorage, folder: copiesFolder, newId: uuid }),
  );
  useEffect(() => {
    store.dispatch(openWorkshop());
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <PhoneTheme>
            <TapGuard>
              <AboveKeyboard>
                <FeedbackProvider>
                  <Root />
                </FeedbackProvider>
              </AboveKeyboard>
            </TapGuard>
          </PhoneTheme>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
