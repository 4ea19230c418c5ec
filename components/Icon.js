// A decorative Ionicon in a palette colour.
import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '../contexts/AppearanceContext.js';

export function Icon({ name, tone = 'secondaryText', size = 20 }) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
