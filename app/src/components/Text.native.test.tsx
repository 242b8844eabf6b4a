import {NavigationContext} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Text} from './Text';

test('live text is spoken when it changes, unless its screen is behind another', () => {
  let inFront = true;
  const navigation = {isFocused: () => inFront};
  const count = (found: number) => (
    <NavigationContext value={navigation}>
      <Text aria-live="polite">{found} locations</Text>
    </NavigationContext>
  );

  render(count(9));
  screen.rerender(count(2));
  screen.rerender(count(2));
  inFront = false;
  screen.rerender(count(3));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
    ['2 locations', {queue: true}],
  ]);
});
