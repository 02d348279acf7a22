import { render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AskHost } from '../../hooks/useAsk';
import { changeSettings } from '../../state/settings/preferencesSlice';
import { createPhoneStore } from '../../state/store';

const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

/** Renders part of the phone app on a store with these settings, and returns the store. */
export function renderScreen(element, settings = {}) {
    const store = createPhoneStore({ vault: { write: async () => true }, context: () => ({ now: 1 }) });
    store.dispatch(changeSettings(settings));
    render(
        <Provider store={store}>
            <SafeAreaProvider initialMetrics={METRICS}>
                <PaperProvider settings={{ icon: () => null }}>
                    <AskHost>{element}</AskHost>
                </PaperProvider>
            </SafeAreaProvider>
        </Provider>
    );
    return store;
}
