import {fireEvent, screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {signedInApp} from '../../../test/renderScreen';
import {ChallengesScreen} from '../Challenges/ChallengesScreen';
import {ProfileScreen} from '../Profile/ProfileScreen';
import {HomeScreen} from './HomeScreen';

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', {name}));

test('the status bar is light only while the blue header is in front', async () => {
  const app = await signedInApp();
  await app.renderScreen({Tabs: HomeScreen, Challenges: ChallengesScreen});
  expect(await screen.findByText('No news yet.')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');

  await press('All challenges');
  expect(await screen.findByText(/^No challenge has been announced/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
});

test('on a phone, Profile names the work that signing out leaves behind', async () => {
  const app = await signedInApp();
  await app.setMode('offline');
  await app.startDraft();
  await app.renderScreen({Tabs: ProfileScreen});
  await press('Sign out');
  expect(await screen.findByText(/^1 item not sent yet · 1 draft/)).toBeOnTheScreen();
});
