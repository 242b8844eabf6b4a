import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

// The app's caches and retries set timers that would keep Jest running.
jest.useFakeTimers();

test('the phone app starts from its entry file, with its real device modules, at Sign in', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [name, provide] = register.mock.calls[0] ?? [];
  // MainActivity.kt and AppDelegate.swift ask for this name.
  expect(name).toBe('AccessibilityAudit');

  const App = provide?.() ?? (() => null);
  render(<App />);
  expect(await screen.findByRole('button', {name: 'Sign in'}, {timeout: 30_000})).toBeOnTheScreen();
});
