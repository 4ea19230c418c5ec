// Has the screen reader speak a result or an error when it appears.
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsCovered } from '../contexts/CoverContext.js';

export function useAnnouncement(text) {
  const isCovered = useIsCovered();
  useEffect(() => {
    if (text && !isCovered) AccessibilityInfo.announceForAccessibility(text);
  }, [isCovered, text]);
}
