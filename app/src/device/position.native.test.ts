import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {request, requestMultiple} from 'react-native-permissions';
import {currentPosition} from './position';

const {getCurrentPosition, startObserving, stopObserving} = NativeModules.RNCGeolocation;
const HOUR = 3_600_000;

function reportFix(latitude: number, age = 0, accuracy = 12): void {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {latitude, longitude: 76.3, accuracy},
    timestamp: Date.now() - age,
  });
}

const reportError = (code: number): void => DeviceEventEmitter.emit('geolocationError', {code});

/** Asks for a position, and lets the phone answer once the app is listening. */
async function positionAfter(answer: () => unknown) {
  const result = currentPosition();
  await jest.advanceTimersByTimeAsync(0);
  answer();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('a cached fix, an invalid one and "no fix yet" are all waited out', async () => {
    const result = await positionAfter(() => {
      reportFix(1, HOUR);
      reportFix(2, 0, -1);
      reportError(2);
      reportFix(9.9);
    });
    expect(result).toEqual({
      outcome: 'fix',
      lat: 9.9,
      lng: 76.3,
      accuracyMetres: 12,
      takenAt: Date.now(),
    });
    expect(stopObserving).toHaveBeenCalledTimes(1);
  });

  test('with only a stale fix, it times out and stops watching', async () => {
    const result = await positionAfter(() => {
      reportFix(1, HOUR);
      jest.advanceTimersByTime(30_000);
    });
    expect(result).toEqual({outcome: 'timeout'});
    expect(stopObserving).toHaveBeenCalledTimes(1);
  });

  test('with Precise Location off, the coarse fix of minutes ago is given with its age', async () => {
    const takenAt = Date.now() - HOUR / 4;
    const result = await positionAfter(() => {
      reportFix(9.9, HOUR / 4, 5000);
      jest.advanceTimersByTime(8000);
    });
    expect(result).toMatchObject({outcome: 'fix', accuracyMetres: 5000, takenAt});
  });

  test('a new fix is preferred to a coarse old one', async () => {
    const result = await positionAfter(() => {
      reportFix(1, HOUR / 4, 5000);
      jest.advanceTimersByTime(3000);
      reportFix(9.9);
    });
    expect(result).toMatchObject({lat: 9.9, accuracyMetres: 12});
  });

  test('a blocked permission starts nothing', async () => {
    jest.mocked(request).mockResolvedValueOnce('blocked');
    expect(await currentPosition()).toEqual({outcome: 'denied'});
    expect(startObserving).not.toHaveBeenCalled();
  });

  test('a permission withdrawn while waiting reads as denied', async () => {
    expect(await positionAfter(() => reportError(1))).toEqual({outcome: 'denied'});
  });
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  function grant(...granted: ('FINE' | 'COARSE')[]): void {
    jest
      .mocked(requestMultiple)
      .mockImplementationOnce(
        async permissions =>
          Object.fromEntries(
            permissions.map(name => [
              name,
              granted.some(kind => name.includes(kind)) ? 'granted' : 'denied',
            ]),
          ) as never,
      );
  }

  test("a satellite's fix counts although the phone's clock is wrong", async () => {
    grant('FINE', 'COARSE');
    const result = await positionAfter(() => reportFix(9.9, 24 * HOUR));
    expect(result).toMatchObject({outcome: 'fix', lat: 9.9, takenAt: Date.now()});
    expect(startObserving).toHaveBeenCalledWith({enableHighAccuracy: true, distanceFilter: 0});
  });

  test("indoors, the network's position is given with its accuracy", async () => {
    grant('FINE', 'COARSE');
    const result = await positionAfter(() => {
      jest.advanceTimersByTime(8000);
      const [options, succeed] = getCurrentPosition.mock.lastCall;
      expect(options.enableHighAccuracy).toBe(false);
      // The library answers from its cache if the age is under `maximumAge`, even when negative.
      expect(-60 * 365 * 24 * HOUR < options.maximumAge).toBe(false);
      succeed({coords: {latitude: 9.9, longitude: 76.3, accuracy: 45}});
    });
    expect(result).toMatchObject({outcome: 'fix', lat: 9.9, accuracyMetres: 45});
    expect(stopObserving).toHaveBeenCalledTimes(1);
  });

  test('with no network, the satellites keep their whole time', async () => {
    grant('FINE', 'COARSE');
    const result = await positionAfter(() => {
      jest.advanceTimersByTime(8000);
      getCurrentPosition.mock.lastCall[2]({code: 2});
      jest.advanceTimersByTime(20_000);
      reportFix(9.9);
    });
    expect(result).toMatchObject({outcome: 'fix', accuracyMetres: 12});
    expect(startObserving).toHaveBeenCalledTimes(1);
  });

  test('approximate access asks the network, since GPS would be refused', async () => {
    grant('COARSE');
    expect(await positionAfter(() => reportFix(9.9, 0, 2000))).toMatchObject({
      accuracyMetres: 2000,
    });
    expect(startObserving).toHaveBeenCalledWith(
      expect.objectContaining({enableHighAccuracy: false}),
    );
  });

  test('a refusal is told apart from location being switched off', async () => {
    grant();
    expect(await currentPosition()).toEqual({outcome: 'denied'});
    grant('FINE', 'COARSE');
    expect(await positionAfter(() => reportError(2))).toEqual({outcome: 'switched_off'});
  });
});
