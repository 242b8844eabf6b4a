import {AccessibilityInfo} from 'react-native';
import {announce, moveFocusTo} from './screenReader';

test('an announcement waits its turn instead of cutting speech off', () => {
  announce('Sent');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Sent', {
    queue: true,
  });
});

test('focus goes to a mounted element, and a missing one is ignored', () => {
  const element = {};
  moveFocusTo(null);
  moveFocusTo(element);
  expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls).toEqual([
    [element, 'focus'],
  ]);
});
