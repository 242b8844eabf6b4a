import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from './types';

// By default NetInfo polls a Google address. Our own requests tell us whether the link is useful.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
  // An unknown state counts as online, so that sending is tried.
  watch: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
