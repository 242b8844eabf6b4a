import {Linking, Platform} from 'react-native';
import Config from 'react-native-config';

/** The schemes that a server's address may have. Empty where the address cannot be chosen. */
export const serverSchemes: string[] = __DEV__ ? ['https', 'http'] : ['https'];

function configuredServer(): string {
  const address = (Config.SERVER_URL ?? '').trim().replace(/\/+$/, '');
  if (address && !serverSchemes.some(scheme => address.startsWith(`${scheme}://`))) {
    throw new Error(
      `SERVER_URL in app/.env must be the server's address, with https:// in a release build. It is "${address}".`,
    );
  }
  return address;
}

/** The default server's address, without a trailing slash. Empty if the build names none. */
export const serverUrl: string = configuredServer();

/** A phone's app leaves the foreground before the phone sleeps. */
export const sleepsUnseen: boolean = false;

/** Opens this app's page in the system settings. Null where there is no such page. */
export const openSettings: (() => void) | null = () => void Linking.openSettings();

/** Android's map crashes without a Google key. Apple's needs none. */
export const hasMapKey: boolean = Platform.OS === 'ios' || !!Config.GOOGLE_MAPS_API_KEY?.trim();

/** Whether stored work is safe from automatic clean-up. On a phone it always is. */
export async function requestPersistence(): Promise<boolean> {
  return true;
}

/** A bare language code, such as `ml`. */
export function deviceLanguage(): string {
  return Intl.DateTimeFormat().resolvedOptions().locale.replace(/-.*/, '');
}
