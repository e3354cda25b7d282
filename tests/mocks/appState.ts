import { AppState } from 'react-native';

const listeners = new Set();

export const appState = {
  reset() {
    listeners.clear();
    AppState.currentState = 'active';
    AppState.addEventListener = (eventName, listener) => {
      if (eventName === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  },

  setState(state) {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  },

  getSubscriptionCount: () => listeners.size,
};
