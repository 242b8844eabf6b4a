import {builtInQuestionSet} from '@audit/core/content';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {CLINIC, signedInApp} from '../../../test/renderScreen';
import {AuditResultScreen} from '../AuditResult/AuditResultScreen';
import {AuditSetupScreen} from '../AuditSetup/AuditSetupScreen';
import {ReviewScreen} from '../Review/ReviewScreen';
import {SurveyScreen} from './SurveyScreen';

const [entrances, parking] = builtInQuestionSet.categories;
const SHORT_SET = {
  ...builtInQuestionSet,
  categories: [entrances, parking].map(category => ({
    ...category,
    questions: category.questions.slice(0, 1),
  })),
};
const SCREENS = {
  Survey: SurveyScreen,
  Review: ReviewScreen,
  AuditResult: AuditResultScreen,
  Tabs: () => null,
};

const press = async (role: string, name: string | RegExp) =>
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));
const focusedText = () =>
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall?.[0].props.children;

test('with the phone’s own controls and no signal, an audit goes from setup to its result', async () => {
  const app = await signedInApp(SHORT_SET);
  await app.setMode('offline');
  await app.renderScreen(
    {AuditSetup: AuditSetupScreen, ...SCREENS},
    {locationId: app.account.createLocation(CLINIC).id},
  );

  await press('button', 'Start');
  await press('radio', 'No');
  expect(screen.getByRole('radio', {name: 'No'})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'Yes'})).not.toBeChecked();
  fireEvent.changeText(screen.getByLabelText('Suggest change'), 'Add a ramp');
  await press('button', 'Next');
  await waitFor(() => expect(focusedText()).toBe(parking.questions[0].text.en));
  await press('radio', 'Yes');
  await press('button', 'Review');
  await press('button', 'Submit');

  expect(await screen.findByText('10 points pending')).toBeOnTheScreen();
  expect(await screen.findByRole('img', {name: 'Entrances: Score 0 out of 100'})).toBeOnTheScreen();
  expect(screen.getByText('1 critical barrier')).toBeOnTheScreen();
  expect(screen.getByText(/Add a ramp$/)).toBeOnTheScreen();
});

test('Submit sends the screen reader to the first unanswered question', async () => {
  const app = await signedInApp(SHORT_SET);
  await app.renderScreen(SCREENS, {draftId: await app.startDraft()});
  await press('button', 'Next');
  await press('button', 'Review');
  await press('button', 'Submit');

  expect(await screen.findByText('Answer this question before you submit.')).toBeOnTheScreen();
  await waitFor(() => expect(focusedText()).toBe(entrances.questions[0].text.en));
});

test('a denied permission is explained, with a link to settings', async () => {
  const app = await signedInApp(SHORT_SET);
  app.picker.next = 'denied';
  await app.renderScreen(SCREENS, {draftId: await app.startDraft()});
  await press('button', 'Camera');

  expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
});

test('after the app was destroyed behind the camera, the card asks for a retake', async () => {
  const app = await signedInApp(SHORT_SET);
  const draftId = await app.startDraft();
  const {audits} = app.account.store;
  const {key} = parking.questions[0];
  audits.put(draftId, {...audits.read(draftId), cameraKey: key, currentKey: key});
  await app.renderScreen(SCREENS, {draftId});

  expect(await screen.findByText(/take that photo again/)).toBeOnTheScreen();
  await waitFor(() => expect(focusedText()).toBe(parking.questions[0].text.en));
});
