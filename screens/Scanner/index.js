// Scanner: classifies each code and opens the screen for its kind. Transfer codes are collected first.
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCore } from '../../contexts/CoreContext.js';
import { AppError } from '../../core/errors.js';
import { getTransferProgress, isImportText } from '../../core/importers/index.js';
import { getScanRoute } from '../../utils/routes.js';
import { CodeReader } from './CodeReader.js';
import { SeriesProgress } from './SeriesProgress.js';

export default function Scanner() {
  const { t } = useTranslation();
  const { inbox } = useCore();
  const { pendingId } = useLocalSearchParams();
  // A ref, because the camera can report several codes before the next render.
  const series = useRef({ text: '', source: 'camera' });
  const [progress, setProgress] = useState(null);

  function openText({ text, source }) {
    const scan = inbox.submit(text, source);
    if (scan.code.kind === 'unknown') throw new AppError(scan.code.reason);
    router.replace(getScanRoute(scan, { pendingId }));
    return true;
  }

  function acceptText(text, source) {
    if (!isImportText(text)) {
      if (series.current.text) throw new AppError('notTransferCode');
      return openText({ text, source });
    }
    const allText = `${series.current.text}\n${text}`.trim();
    const nextProgress = getTransferProgress(allText);
    series.current = {
      text: allText,
      source: source === 'camera' ? series.current.source : source,
    };
    if (nextProgress.receivedCount >= nextProgress.totalCount) return openText(series.current);
    setProgress(nextProgress);
    return false;
  }

  return (
    <CodeReader hint={t('scanner.hint')} onText={acceptText}>
      {progress && <SeriesProgress {...progress} onFinish={() => openText(series.current)} />}
    </CodeReader>
  );
}
