export {useLocation} from './useLocations';
