// The seconds left of a code's period, inside a ring that empties.
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { usePalette } from '../contexts/AppearanceContext.js';
import { Text } from './Text.js';

export function CountdownRing({ remainingSeconds, period, tone }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.ring}>
      <CircularProgress
        size={34}
        width={3}
        rotation={0}
        lineCap="round"
        fill={(100 * remainingSeconds) / period}
        tintColor={palette[tone]}
        backgroundColor={palette.hairline}
      />
      <Text variant="badge" tone={tone} allowFontScaling={false} style={styles.seconds}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  seconds: { position: 'absolute', fontVariant: ['tabular-nums'] },
});
