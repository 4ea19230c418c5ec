// The first letter of a name, on a colour that the name determines.
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';

const TONES = ['accent', 'good', 'caution', 'danger'];

export function Avatar({ name, size = 40 }) {
  const characters = Array.from(name.trim().slice(0, 16));
  const checksum = characters.reduce((sum, character) => sum + character.codePointAt(0), 0);
  const tone = TONES[checksum % TONES.length];
  const letterStyle = { fontSize: size * 0.45, lineHeight: size * 0.6 };

  return (
    <IconTile tone={tone} size={size}>
      <Text variant="title" tone={tone} allowFontScaling={false} style={letterStyle}>
        {characters[0]?.toUpperCase()}
      </Text>
    </IconTile>
  );
}
