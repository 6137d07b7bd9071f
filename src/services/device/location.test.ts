import {
  getCurrentPositionAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { locationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

function resolveAfter<Value>(delayMs: number, getValue: () => Value): Promise<Value> {
  return new Promise((resolve) => setTimeout(() => resolve(getValue()), delayMs));
}

function mockPermission({ granted = true, delayMs = 0 } = {}): void {
  jest
    .mocked(requestForegroundPermissionsAsync)
    .mockImplementation(() => resolveAfter(delayMs, () => ({ granted }) as LocationPermissionResponse));
}

function mockFix({ delayMs = 0, ageMs = 0, accuracy = 12 } = {}): void {
  const coords = { latitude: 45.03, longitude: 3.09, accuracy };
  jest
    .mocked(getCurrentPositionAsync)
    .mockImplementation(() =>
      resolveAfter(delayMs, () => ({ coords, timestamp: Date.now() - ageMs }) as LocationObject),
    );
}

async function getPosition(): ReturnType<typeof locationService.getPosition> {
  const position = locationService.getPosition();
  await jest.runAllTimersAsync();
  return position;
}

beforeEach(() => mockPermission());

test('records a fix that arrives within 15 s, with its accuracy', async () => {
  mockFix({ delayMs: 14_999 });

  expect(await getPosition()).toEqual({
    status: 'recorded',
    latitude: 45.03,
    longitude: 3.09,
    accuracyM: 12,
  });
});

test('times out after 15 s', async () => {
  mockFix({ delayMs: 15_001 });

  expect(await getPosition()).toEqual({ status: 'unavailable' });
});

test('does not count the time spent on the permission prompt', async () => {
  mockPermission({ delayMs: 60_000 });
  mockFix({ delayMs: 1_000 });

  expect(await getPosition()).toMatchObject({ status: 'recorded' });
});

test('reports a denied permission', async () => {
  mockPermission({ granted: false });

  expect(await getPosition()).toEqual({ status: 'denied' });
});

test('rejects a cached fix of an earlier visit', async () => {
  mockFix({ ageMs: 5 * 60_000 });

  expect(await getPosition()).toEqual({ status: 'unavailable' });
});

test('rejects coordinates that iOS marks as invalid', async () => {
  mockFix({ accuracy: -1 });

  expect(await getPosition()).toEqual({ status: 'unavailable' });
});

test('reports switched-off location as unavailable', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Location services are disabled'));

  expect(await getPosition()).toEqual({ status: 'unavailable' });
});
