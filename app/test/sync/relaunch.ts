import {App, type Phone} from '../../../simulation/Phone';
import type {Platform} from '../../src/sync/platform';

/** Restarts a simulated phone's app on a platform that differs from the usual one. */
export function relaunch(phone: Phone, change: (usual: Platform) => Partial<Platform>): App {
  const {process, platform, engine} = phone.restart();
  engine.close();
  const app = new App(process, {...platform, ...change(platform)});
  phone.apps = [app];
  return app;
}
