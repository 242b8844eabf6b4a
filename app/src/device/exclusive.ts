export {oneAtATime as exclusive} from './oneAtATime';
