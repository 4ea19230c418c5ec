// Leaves the screen after asynchronous work, unless the user has already left it.
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

/** The global router acts on whichever screen is on top, which could be the tabs by then. */
export function useScreenExit() {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return {
    goBack: () => isMounted.current && router.back(),
    replaceScreen: (route) => isMounted.current && router.replace(route),
  };
}
