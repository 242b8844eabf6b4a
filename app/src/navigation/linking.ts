import type {LinkingOptions} from '@react-navigation/native';
import type {Routes} from './routes';

/** The phone app has no addresses. */
export const linking: LinkingOptions<Routes> | undefined = undefined;

export const openedAtAddress: boolean = false;
