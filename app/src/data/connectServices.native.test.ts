import {QueryClient} from '@tanstack/react-query';
import {signedInApp} from '../../test/renderScreen';
import {connectServices} from './connectServices';

afterEach(() => jest.useRealTimers());

test('the totals follow a receipt at once, also just after reconnecting', async () => {
  const app = await signedInApp();
  const {drafts} = app.account;
  const {key, questions} = app.api.set.categories[0];
  const editor = await drafts.open(app.startDraft([key]));
  if (!editor) throw new Error('The draft did not open');
  editor.setMany(Object.fromEntries(questions.map(({key}) => [key, 'yes'])));

  jest.useFakeTimers();
  const disconnect = connectServices(app, new QueryClient());
  await drafts.submit(editor.id, {name: 'Asha', phone: null});
  await jest.advanceTimersByTimeAsync(100);
  expect(app.engine.session?.user).toMatchObject({auditCount: 1, points: 10});
  disconnect();
});
