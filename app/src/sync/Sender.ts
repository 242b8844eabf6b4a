export type {Workspace} from './Workspace';
