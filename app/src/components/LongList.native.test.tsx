import {NavigationContext} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';
import {LongList} from './LongList';

const navigation = {isFocused: () => true, addListener: () => () => undefined};
const list = (names: string[]) => (
  <NavigationContext value={navigation}>
    <LongList
      data={names}
      keyExtractor={name => name}
      renderItem={row => <Text>{row.item}</Text>}
    />
  </NavigationContext>
);

test("a row's size may arrive after a search has shortened the list", () => {
  jest.useFakeTimers();
  render(list(['Park', 'School', 'Hospital']));
  expect(screen.getByText('Hospital')).toBeOnTheScreen();
  const late = screen.UNSAFE_getAllByType(View).flatMap(view => view.props.onLayout ?? []);

  screen.rerender(list(['Hospital']));
  const layout = {x: 0, y: 0, width: 390, height: 72};
  act(() => late.forEach(onLayout => onLayout({nativeEvent: {layout}})));
  expect(screen.getByText('Hospital')).toBeOnTheScreen();
  expect(screen.queryByText('School')).toBeNull();
});
