// The one toast that the app shows at a time.
import { createContext, useContext, useState } from 'react';

const ToastContext = createContext(null);
const SetToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

export const useCurrentToast = () => useContext(ToastContext);

/** Returns `showToast({ text, tone })`. Passing null hides the toast. */
export const useToast = () => useContext(SetToastContext);
