import { BackHandler, Keyboard } from 'react-native';

/**
 * Gives the keys to something that covers the screen: Android's back button dismisses it, and the
 * keyboard of the field beneath goes away. Returns a function that hands them back.
 */
export function takeKeys(onBack: () => void): () => void {
  Keyboard.dismiss();
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
