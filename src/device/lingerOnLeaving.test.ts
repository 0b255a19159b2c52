import { AppState, Platform } from 'react-native';
import { lingerOnLeaving } from './lingerOnLeaving';

let mockLingering = false;

jest.mock('react-native-compressor', () => {
  const turn = (on: boolean) => async () => {
    if (mockLingering === on) throw new Error('Nothing to change');
    mockLingering = on;
  };
  return { Video: { activateBackgroundTask: turn(true), deactivateBackgroundTask: turn(false) } };
});

test('on iOS it asks for time on the way out, and gives it back on return', () => {
  lingerOnLeaving();
  const change = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  change?.('inactive');
  change?.('background');
  expect(mockLingering).toBe(Platform.OS === 'ios');
  change?.('active');
  expect(mockLingering).toBe(false);
});
