import {createServer} from '../../server/src/server';
import {readSettings} from '../../server/src/settings';
import {fakeAnalyser} from '../../server/test/fakes';

// The real server, but for an analyser that needs no model.
const settings = readSettings(process.env);
const {api} = await createServer({
  settings,
  analyser: fakeAnalyser(Number(process.env.FAILED_ANALYSES ?? 0)),
  edition: process.env.EDITION === 'latest' ? 'latest' : 'first',
});
console.log(`running at ${await api.listen({host: settings.HOST, port: settings.PORT})}`);
