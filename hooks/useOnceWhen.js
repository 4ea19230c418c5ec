// Runs an action the first time that a condition holds while the component is mounted.
import { useEffect, useRef } from 'react';

export function useOnceWhen(condition, action) {
  const hasRun = useRef(false);
  useEffect(() => {
    if (!condition || hasRun.current) return;
    hasRun.current = true;
    action();
  });
}
