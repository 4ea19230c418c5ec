// What is drawn over the camera: Close, the corner marks, a hint and the round buttons.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton.js';
import { Column, Inline } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { RADIUS, SIZE, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../contexts/AppearanceContext.js';

const FRAME_SIZE = 250;
const MESSAGE_HEIGHT = 104;
const BUTTON_SIZE = 60;
const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

function Frame() {
  const borderColor = usePalette().scannerMark;
  return (
    <View style={styles.frame}>
      {CORNERS.map((position, index) => {
        const transform = [{ rotate: `${90 * index}deg` }];
        return <View key={index} style={[styles.corner, position, { borderColor, transform }]} />;
      })}
    </View>
  );
}

function RoundButton({ isActive, ...props }) {
  const palette = usePalette();
  const backgroundColor = isActive ? palette.scannerMark : palette.cameraControl;
  return (
    <IconButton
      tone={isActive ? 'cameraBackground' : 'onCamera'}
      size={26}
      style={[styles.roundButton, { backgroundColor, borderColor: palette.navyPressed }]}
      {...props}
    />
  );
}

export function CameraOverlay({ hint, sources, isTorchOn, onToggleTorch, children }) {
  const { t } = useTranslation();
  const background = { backgroundColor: usePalette().cameraControl };

  // The parts above and below the frame share the free height, which centres it on the preview.
  return (
    <SafeAreaView style={styles.overlay}>
      <Column gap="sm" style={styles.top}>
        <IconButton
          icon="close"
          tone="onCamera"
          size={26}
          label={t('scanner.close')}
          onPress={router.back}
          style={background}
        />
        <View style={styles.message}>
          {children ?? (
            <View style={[styles.hint, background]}>
              <Text
                variant="note"
                tone="onCamera"
                role="heading"
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {hint}
              </Text>
            </View>
          )}
        </View>
      </Column>
      <Frame />
      <Inline gap="xxl" style={styles.buttons}>
        <RoundButton
          icon="images-outline"
          label={t('scanner.photo')}
          onPress={sources.readPhotos}
        />
        <RoundButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          isActive={isTorchOn}
          onPress={onToggleTorch}
        />
        <RoundButton
          icon="clipboard-outline"
          label={t('scanner.paste')}
          onPress={sources.readClipboard}
        />
      </Inline>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, gap: SPACE.lg, padding: SPACE.lg },
  top: { flexGrow: 1 },
  message: {
    flexGrow: 1,
    minHeight: MESSAGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE, flexShrink: 1, alignSelf: 'center' },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADIUS.card,
  },
  hint: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, borderRadius: RADIUS.chip },
  // On a short screen this part gives up its spare height before the frame does.
  buttons: {
    flexGrow: 1,
    flexShrink: 100,
    flexBasis: SIZE.touchTarget + SPACE.sm + MESSAGE_HEIGHT,
    minHeight: BUTTON_SIZE,
    justifyContent: 'center',
  },
  roundButton: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    borderWidth: 1,
  },
});
