import {screen} from '@testing-library/react-native';
import {signedInApp} from '../../test/renderScreen';
import {Text} from '../components/Text';
import {Queries} from './Queries';
import {activeSet} from './questionSets';
import {folderOf} from './folder';
import {useActiveQuestionSet} from './useQuestionSet';

async function launch(app: Awaited<ReturnType<typeof signedInApp>>) {
  const offered = new Set<number>();
  function Probe() {
    const {set} = useActiveQuestionSet();
    if (set) offered.add(set.version);
    return <Text>{set ? 'Ready' : 'Loading'}</Text>;
  }
  await app.renderScreen({Tabs: Probe});
  await screen.findByText('Ready', {}, {timeout: 10_000});
  return [...offered];
}

async function appOnVersion2() {
  const app = await signedInApp();
  app.api.routes['GET /question-sets/:id'] = () => [200, {...app.api.set, version: 2}];
  return app;
}

test('offline, the built-in questions are never offered while a stored set is being read', async () => {
  const app = await appOnVersion2();
  const folder = folderOf(app.cache, `account/${app.account.userId}/`);
  await new Queries(app.account, folder).keep(activeSet);
  const {get} = app.cache;
  app.cache.get = key => new Promise(resolve => setTimeout(() => resolve(get(key)), 300));
  await app.setMode('offline');
  expect(await launch(app)).toEqual([2]);
});

test('with no stored set, a slow server is waited for', async () => {
  const app = await appOnVersion2();
  await app.setMode('slow');
  expect(await launch(app)).toEqual([2]);
});

test('with no stored set and no connection, the built-in questions stand in', async () => {
  const app = await appOnVersion2();
  await app.setMode('offline');
  expect(await launch(app)).toEqual([1]);
});
