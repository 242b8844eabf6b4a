import {act, fireEvent, screen} from '@testing-library/react-native';
import {signedInApp} from '../../../test/renderScreen';
import {SignInScreen} from './SignInScreen';

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
}

async function signedOut() {
  const app = await signedInApp();
  await app.engine.signOut();
  return app;
}

async function tryAddress(typed: string) {
  fireEvent.changeText(await screen.findByLabelText('Server address'), typed);
  await press('Use this server');
}

test('an address is taken only once the server answers there, and the session then uses it', async () => {
  const {engine, api, renderScreen, setMode} = await signedOut();
  await renderScreen({SignIn: SignInScreen});
  await press(/^Server, audit\.test/);
  await tryAddress('asha@example.org');
  expect(await screen.findByText(/^Type an address/)).toBeOnTheScreen();
  await setMode('offline');
  await tryAddress('District.example.org/app/');
  expect(await screen.findByText(/^Nothing answered at this address/)).toBeOnTheScreen();
  expect(engine.serverUrl).toBe('https://audit.test');

  await setMode('ok');
  await tryAddress('District.example.org/app/');
  expect(await screen.findByRole('button', {name: /^Server, district\.example/})).toBeOnTheScreen();
  await act(() => engine.signIn({email: api.user.email, password: 'correct horse'}));
  expect(engine.session?.account.api.serverUrl).toBe('https://district.example.org');
});

test('a build that names no server asks for one first', async () => {
  const {engine, renderScreen} = await signedOut();
  engine.chooseServer('');
  await renderScreen({SignIn: SignInScreen});
  await press('Create an account');
  expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
});
