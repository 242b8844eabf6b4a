import {render, screen} from '@testing-library/react-native';
import {Modal, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import '@/i18n/i18n';
import {Sheet} from './Sheet';

const sheet = (title: string, children?: unknown) => (
  <View>
    <Sheet key={title} title={title} onClose={jest.fn()}>
      {children}
    </Sheet>
  </View>
);
const modals = () => screen.UNSAFE_queryAllByType(Modal).map(({props}) => props['aria-label']);

test('on iOS, a sheet that opens over another is not a second modal', () => {
  render(sheet('Question'));
  screen.rerender(sheet('Question', sheet('Remove?')));
  expect(screen.getByText('Remove?')).toBeOnTheScreen();
  expect(modals()).toEqual(['Question']);
});

test('on iOS, a sheet that replaces another is not a modal, and the next one is again', () => {
  render(sheet('Problems'));
  screen.rerender(sheet('Question'));
  expect(screen.getByText('Question')).toBeOnTheScreen();
  expect(modals()).toEqual([]);

  screen.unmount();
  render(sheet('Publish?'));
  expect(modals()).toEqual(['Publish?']);
});

test('a sheet grows with the keyboard', () => {
  render(sheet('Sign in'));
  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.mode).toBe('layout');
});
