import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

afterEach(() => jest.restoreAllMocks());

/** Call before rendering. As on Android, the latest listener runs first and can stop the others. */
export function emulateAndroidBackButton() {
  const listeners = new Set<() => boolean>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return { pressBackButton: () => act(async () => [...listeners].reverse().some((listener) => listener())) };
}
