// A browser gets the ordinary dialog, and is spared the gesture and animation libraries.
export {Sheet as SwipeSheet} from '@/modals/Sheet';
