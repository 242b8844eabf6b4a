import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import NativeMap from 'react-native-maps';
import {MapView} from './MapView';

const mockCalls = {animateToRegion: jest.fn(), setCamera: jest.fn(), mounted: jest.fn()};
jest.mock('react-native-maps', () => {
  const {Component} = require('react');
  return {
    __esModule: true,
    default: class extends Component {
      animateToRegion = mockCalls.animateToRegion;
      setCamera = mockCalls.setCamera;
      componentDidMount = mockCalls.mounted;
      render = () => null;
    },
  };
});

const region = {lat: 9.98, lng: 76.28, zoom: 14};
const view = (active: boolean) => (
  <MapView label="Map" active={active} region={region} markers={[]} onViewport={() => undefined} />
);
const map = () => screen.UNSAFE_getByType(NativeMap);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test("Android's map is never asked to fit a region, which needs a size", () => {
  render(view(true));
  const camera = {center: {latitude: 9.98, longitude: 76.28}, zoom: 14, heading: 0, pitch: 0};
  expect([map().props.initialRegion, map().props.initialCamera]).toEqual([undefined, camera]);
  fireEvent(map(), 'mapReady');
  expect(mockCalls.setCamera.mock.calls).toEqual([[camera]]);
  expect(mockCalls.animateToRegion).not.toHaveBeenCalled();
});

test('a return to the screen starts a new map, where the last one stood', () => {
  render(view(true));
  fireEvent(map(), 'mapReady');
  fireEvent(map(), 'regionChangeComplete', {
    latitude: 11,
    longitude: 75,
    latitudeDelta: 1,
    longitudeDelta: 1,
  });
  screen.rerender(view(false));
  expect(mockCalls.mounted).toHaveBeenCalledTimes(1);
  screen.rerender(view(true));
  expect(mockCalls.mounted).toHaveBeenCalledTimes(2);
  expect(map().props.initialCamera.center).toEqual({latitude: 11, longitude: 75});
});
