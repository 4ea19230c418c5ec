// Whether the app is in the foreground.
import { AppState } from 'react-native';

// iOS reports 'unknown' during launch, which must not count as leaving the app.
function normalizeState(state) {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appState = {
  getState: () => normalizeState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(normalizeState(state)),
    );
    return () => subscription.remove();
  },
};
