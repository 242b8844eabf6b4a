import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import NativeMap, {Marker} from 'react-native-maps';
import {CLINIC, signedInApp} from '../../../test/renderScreen';
import {MapScreen} from './MapScreen';

const mockPlatform = {hasMapKey: true};
const mockAnimate = jest.fn();
jest.mock('@/device/platform', () => ({
  get hasMapKey() {
    return mockPlatform.hasMapKey;
  },
}));
jest.mock('@/device/position', () => ({currentPosition: async () => ({outcome: 'denied'})}));
jest.mock('react-native-maps', () => {
  const {Component} = require('react');
  class Container extends Component {
    animateToRegion = mockAnimate;
    render = () => this.props.children;
  }
  return {
    __esModule: true,
    default: class extends Container {},
    Marker: class extends Container {},
  };
});

async function openMap(hasMapKey: boolean) {
  mockPlatform.hasMapKey = hasMapKey;
  const app = await signedInApp();
  await app.setMode('offline');
  app.account.createLocation(CLINIC);
  app.account.createLocation({
    ...CLINIC,
    name: 'Town school',
    type: 'school',
    lat: CLINIC.lat + 0.01,
  });
  await app.renderScreen({
    Tabs: () => (
      <GestureHandlerRootView>
        <MapScreen />
      </GestureHandlerRootView>
    ),
  });
  await screen.findByText('2 locations');
}

const labels = () =>
  screen.UNSAFE_queryAllByType(Marker).map(({props}) => props.accessibilityLabel);

/** Reports a portrait map this many degrees wide. */
function show(degrees: number, latitude = CLINIC.lat) {
  fireEvent(screen.UNSAFE_getByType(NativeMap), 'regionChangeComplete', {
    latitude,
    longitude: CLINIC.lng,
    latitudeDelta: degrees * 1.5,
    longitudeDelta: degrees,
  });
}

test('pins cluster from afar, part when the cluster is pressed, and open the sheet', async () => {
  await openMap(true);
  fireEvent(screen.UNSAFE_getByType(NativeMap), 'mapReady');
  expect(labels()).toHaveLength(2);
  show(20);
  expect(labels()).toEqual(['2 locations']);

  mockAnimate.mockClear();
  act(() => screen.UNSAFE_getByType(Marker).props.onPress());
  const [region] = mockAnimate.mock.lastCall;
  expect(region.latitude).toBeCloseTo(CLINIC.lat + 0.005);
  show(region.longitudeDelta, region.latitude);
  expect(labels().sort()).toEqual([
    'Town clinic, Hospital, Not scored',
    'Town school, School, Not scored',
  ]);

  act(() => screen.UNSAFE_getAllByType(Marker)[0].props.onPress());
  expect(await screen.findByRole('button', {name: 'Download PDF'})).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  await waitFor(() => expect(screen.queryByRole('button', {name: 'View'})).toBeNull());
});

test('without a map key no map is mounted, and the list offers every action', async () => {
  await openMap(false);
  expect(screen.UNSAFE_queryByType(NativeMap)).toBeNull();
  expect(screen.queryByRole('button', {name: 'Show on the map'})).toBeNull();

  fireEvent.press(await screen.findByRole('button', {name: /^Town clinic/}));
  for (const name of ['View', 'Start audit', 'Download PDF'])
    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});
