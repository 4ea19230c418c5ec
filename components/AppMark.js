// The Scanlatch mark.
import { Image } from 'react-native';

import markImage from '../assets/mark.png';

export function AppMark({ size }) {
  return <Image source={markImage} aria-hidden style={{ width: size, height: size }} />;
}
