import {AccessibilityInfo} from 'react-native';
import {announce, moveFocusTo} from './screenReader';

test('an announcement waits its turn instead of cutting speech off', () => {
  announce('Sent');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Sent', {
    queue: true,
  });
});

test('focus waits for its element’s view, and a missing element is ignored', () => {
  jest.useFakeTimers();
  const element = {};
  moveFocusTo(null);
  moveFocusTo(element);
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls).toEqual([
    [element, 'focus'],
  ]);
});
