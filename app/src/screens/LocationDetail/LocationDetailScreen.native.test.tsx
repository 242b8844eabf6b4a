import {act, fireEvent, screen} from '@testing-library/react-native';
import {convert, share} from '../../../test/native/reportModules';
import {signedInApp} from '../../../test/renderScreen';
import {shareReport} from '@/report/shareReport';
import {AuditResultScreen} from '../AuditResult/AuditResultScreen';
import {LocationDetailScreen} from './LocationDetailScreen';

test('offline, a queued audit has its location’s page, its result and a PDF for the share sheet', async () => {
  const app = await signedInApp();
  await app.setMode('offline');
  const {drafts} = app.account;
  const editor = await drafts.open(await app.startDraft(['entrances']));
  if (!editor) throw new Error('The draft did not open');
  for (const {key} of app.api.set.categories[0].questions) editor.change(key, {value: 'no'});
  await drafts.submit(editor.id, {name: 'Asha', phone: null});
  const [{locationId}] = app.account.submitted.get();
  await app.renderScreen(
    {LocationDetail: LocationDetailScreen, AuditResult: AuditResultScreen},
    {locationId},
  );

  expect(await screen.findAllByText('No step-free way in')).not.toHaveLength(0);
  // The button loads this on demand, which Jest cannot.
  await act(() => shareReport(app, app.account, {locationId}, 'en'));
  expect(share).toHaveBeenCalledTimes(1);
  expect(convert.mock.calls[0][0].html).toMatch(/No step-free way in.*Every fix.*Every answer/s);

  fireEvent.press(await screen.findByRole('button', {name: /First audit/}));
  expect(await screen.findByText('How this was calculated')).toBeOnTheScreen();
});
