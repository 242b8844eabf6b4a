import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Text} from 'react-native';
import {signedInApp} from '../../../test/renderScreen';
import {SyncPrompts} from '@/features/account/SyncPrompts';
import {OutboxScreen} from './OutboxScreen';

const Outbox = () => (
  <>
    <OutboxScreen />
    <SyncPrompts />
  </>
);
const Survey = () => <Text>The survey</Text>;
const press = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));

/** The outbox, with one audit queued offline. */
async function withQueuedAudit({loseItsPhoto = false} = {}) {
  const app = await signedInApp();
  await app.setMode('offline');
  const {drafts} = app.account;
  const [{key, questions}] = app.api.set.categories;
  const editor = await drafts.open(await app.startDraft([key]));
  if (!editor) throw new Error('The draft did not open');
  editor.setMany(Object.fromEntries(questions.map(({key}) => [key, 'yes'])));
  await drafts.addPhotos(editor, questions[0].key, 'camera');
  if (loseItsPhoto) app.device.files.clear();
  await drafts.submit(editor.id, {name: 'Asha', phone: null});
  await app.renderScreen({Outbox, Survey});
  return app;
}

test('an audit waits offline, shows as sending on a slow link, and is announced when sent', async () => {
  const app = await withQueuedAudit();
  expect(screen.getByText('2 items not sent yet')).toBeOnTheScreen();
  expect(screen.getAllByText("It goes when you're back online.")).toHaveLength(2);

  await app.setMode('slow');
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  await screen.findByText('Everything has been sent.', {}, {timeout: 30_000});
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Sent: Town clinic',
    {queue: true},
  );
});

test('a 422 shows the reason, and offers a copy to edit', async () => {
  const app = await withQueuedAudit();
  await app.setMode(422);
  await screen.findByText('The server refused this: The answers do not match the questions.');
  await press(/^Edit a copy/);
  await screen.findByText('The survey');
  expect(app.account.drafts.list.get()).toHaveLength(1);
});

test('a 401 asks for a sign-in that can be put off and taken up again', async () => {
  const app = await withQueuedAudit();
  await app.setMode(401);
  await screen.findByLabelText('Password');
  await press('Later');
  expect(screen.queryByLabelText('Password')).toBeNull();

  app.api.mode = 'ok';
  await press('Sign in again to send');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await press('Sign in');
  await screen.findByText('Everything has been sent.');
});

test('an audit whose photo is lost can be sent without it', async () => {
  const app = await withQueuedAudit({loseItsPhoto: true});
  await app.setMode('ok');
  await screen.findByText('1 photo is no longer on this device.');
  await press(/^Send without it/);
  await screen.findByText('Everything has been sent.');
});
