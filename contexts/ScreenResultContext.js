// Returns a value from a pushed screen to its opener in memory, where a route parameter would expose it.
import { router } from 'expo-router';
import { createContext, useContext, useState } from 'react';

const ScreenResultContext = createContext(null);

function createScreenResults() {
  let pendingCallback = null;
  return {
    openForResult(href, onResult) {
      pendingCallback = onResult;
      router.navigate(href);
    },

    returnResult(value) {
      const callback = pendingCallback;
      if (!callback) return;
      pendingCallback = null;
      router.back();
      callback(value);
    },
  };
}

export function ScreenResultProvider({ children }) {
  const [screenResults] = useState(createScreenResults);
  return <ScreenResultContext value={screenResults}>{children}</ScreenResultContext>;
}

export const useScreenResult = () => useContext(ScreenResultContext);
