/** What a phone tells React Native when its keyboard comes and goes. Call these inside `act`. */
import { DeviceEventEmitter, Platform } from 'react-native';

function announce(change: 'Show' | 'Hide', screenY: number) {
  const event = { duration: 0, easing: 'keyboard', endCoordinates: { screenY } };
  if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${change}`, event);
  DeviceEventEmitter.emit(`keyboardDid${change}`, event);
}

export const WINDOW_HEIGHT = 640;

export const raiseKeyboard = (height: number) => announce('Show', WINDOW_HEIGHT - height);
export const lowerKeyboard = () => announce('Hide', WINDOW_HEIGHT);
