import {useNavigation} from '@react-navigation/native';
import type {Navigation} from './routes';

/** Navigation typed by the route table. Inside a tab, its actions reach the stack above. */
export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}
