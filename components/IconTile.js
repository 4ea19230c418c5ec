// An icon, or any other content, on a rounded tint of its colour.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '../constants/theme.js';
import { useTint } from '../contexts/AppearanceContext.js';
import { Icon } from './Icon.js';

const ICON_RATIO = 0.55;

export function IconTile({ icon, tone = 'accent', size = SIZE.tile, children }) {
  const shape = { width: size, height: size, borderRadius: (size * RADIUS.tile) / SIZE.tile };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: useTint(tone) }]}>
      {children ?? <Icon name={icon} tone={tone} size={Math.round(size * ICON_RATIO)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
