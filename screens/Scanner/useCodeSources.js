// Passes texts from the camera, photos and the clipboard to one handler, with a toast for a refusal.
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { TOAST_DURATION_MS } from '../../constants/timings.js';
import { useCore, useServices } from '../../contexts/CoreContext.js';
import { useToast } from '../../contexts/ToastContext.js';
import { selectCodeText } from '../../core/codes/selectText.js';
import { AppError } from '../../core/errors.js';
import { useAction } from '../../hooks/useAction.js';
import { describeError } from '../../utils/describeError.js';
import { playFailureHaptic, playSuccessHaptic } from '../../utils/haptics.js';

export function useCodeSources(onText) {
  const { t } = useTranslation();
  const { lock } = useCore();
  const { clipboard, clock, photos } = useServices();
  const showToast = useToast();
  const isFinished = useRef(false);
  const lastBarcode = useRef({ text: null, time: 0 });

  // A photo can finish decoding after the scanner has been closed.
  useEffect(() => {
    isFinished.current = false;
    return () => {
      isFinished.current = true;
    };
  }, []);

  function submitText(text, source) {
    if (isFinished.current) return;
    try {
      isFinished.current = onText(text, source);
      showToast(null);
      playSuccessHaptic();
    } catch (error) {
      showToast({ text: describeError(t, error), tone: 'danger' });
      playFailureHaptic();
    }
  }

  // On Android `data` is a display value. One code fires an event for every frame that shows it.
  function readBarcode({ raw, data }) {
    const barcode = { text: raw ?? data ?? '', time: clock.getMonotonicTime() };
    const { text, time } = lastBarcode.current;
    if (barcode.text === text && barcode.time - time < TOAST_DURATION_MS) return;
    lastBarcode.current = barcode;
    submitText(barcode.text, 'camera');
  }

  const [readPhotos] = useAction(async () => {
    const textsByPhoto = await lock.runWithGracePeriod(photos.pickCodes);
    if (!textsByPhoto) return;
    const texts = textsByPhoto.flat();
    if (texts.length > 0) submitText(selectCodeText(texts), 'photo');
    const count = textsByPhoto.filter((photoTexts) => photoTexts.length === 0).length;
    if (count > 0) throw new AppError('noCodeInPhoto', { count });
  });

  const [readClipboard] = useAction(async () => {
    const text = await clipboard.getText();
    if (!text.trim()) throw new AppError('clipboardEmpty');
    submitText(text, 'paste');
  });

  return { readBarcode, readPhotos, readClipboard };
}
