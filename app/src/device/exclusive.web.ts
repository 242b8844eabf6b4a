import {oneAtATime} from './oneAtATime';
import type {Exclusive} from './types';

/** Web Locks exist only on HTTPS and localhost. On plain HTTP, each tab keeps its own line. */
export const exclusive: Exclusive = async (name, task) =>
  window.isSecureContext ? navigator.locks.request(name, task) : oneAtATime(name, task);
