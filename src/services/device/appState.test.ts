import { AppState, type AppStateEvent, type AppStateStatus, Platform } from 'react-native';

import { createAppStateService } from './appState';
import type { AppStatus } from './types';

function emitEvent(eventName: AppStateEvent): void {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  calls.filter(([name]) => name === eventName).forEach(([, listener]) => listener(AppState.currentState));
}

function changeState(state: AppStateStatus): void {
  AppState.currentState = state;
  emitEvent('change');
}

function recordStatuses(): AppStatus[] {
  const statuses: AppStatus[] = [];
  createAppStateService().subscribe((status) => statuses.push(status));
  return statuses;
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
});

test('starts in the background when the system launches the app for its task', () => {
  AppState.currentState = 'background';

  expect(createAppStateService().getStatus()).toBe('background');
});

test('reports each change of state once', () => {
  const statuses = recordStatuses();

  (['inactive', 'background', 'background', 'active'] as const).forEach(changeState);

  expect(statuses).toEqual(['inactive', 'background', 'active']);
});

test('treats the loss of focus as inactive on Android only', () => {
  const statuses = recordStatuses();

  emitEvent('blur');
  emitEvent('focus');

  expect(statuses).toEqual(Platform.OS === 'android' ? ['inactive', 'active'] : []);
});

test('stays in the background when the blur event comes last', () => {
  const statuses = recordStatuses();

  changeState('background');
  emitEvent('blur');

  expect(statuses).toEqual(['background']);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  createAppStateService().subscribe(listener)();

  changeState('background');

  expect(listener).not.toHaveBeenCalled();
});
