/** React Native's AppState, which its own Jest mock leaves without a state or events. */
import type { AppStateStatus } from 'react-native';

type Listener = (status: AppStateStatus) => void;

const listeners = new Set<Listener>();

const appState = {
  currentState: 'active' as AppStateStatus,
  addEventListener(type: string, listener: Listener) {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export default appState;

export function moveAppTo(status: AppStateStatus) {
  appState.currentState = status;
  for (const listener of listeners) listener(status);
}
