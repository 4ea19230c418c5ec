// The one dialog that the app shows at a time. Locking dismisses it.
import { createContext, useCallback, useContext, useEffect, useState } from 'react';

import { useIsUnlocked } from '../hooks/useCoreState.js';

const DialogContext = createContext(null);
const ShowDialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const isUnlocked = useIsUnlocked();

  const showDialog = useCallback(
    (content) =>
      new Promise((resolve) => {
        function close(value) {
          setDialog(null);
          resolve(value);
        }
        setDialog({ ...content, close });
      }),
    [],
  );

  useEffect(() => {
    if (!isUnlocked) dialog?.close(null);
  }, [dialog, isUnlocked]);

  return (
    <ShowDialogContext value={showDialog}>
      <DialogContext value={dialog}>{children}</DialogContext>
    </ShowDialogContext>
  );
}

export const useCurrentDialog = () => useContext(DialogContext);

/**
 * Returns `showDialog({ title, message, actions: [{ label, value, tone }], cancelLabel })`, which
 * resolves to the chosen action's `value` (true by default), or to null when it is dismissed.
 */
export const useDialog = () => useContext(ShowDialogContext);
