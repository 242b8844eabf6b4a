import type {ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {NativeRoot} from './components/NativeRoot';
import {DataProvider} from '@/data/DataProvider';
import {LanguageProvider} from './i18n/LanguageProvider';
import {RootNavigator} from './navigation/RootNavigator';
import './theme/global.css';

export function App(): ReactElement {
  return (
    <NativeRoot>
      <SafeAreaProvider>
        <DataProvider>
          <LanguageProvider>
            <RootNavigator />
          </LanguageProvider>
        </DataProvider>
      </SafeAreaProvider>
    </NativeRoot>
  );
}
