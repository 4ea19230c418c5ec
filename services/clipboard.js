// The system clipboard.
import * as Clipboard from 'expo-clipboard';

async function setText(text) {
  await Clipboard.setStringAsync(text);
}

export const clipboard = {
  setText,
  getText: () => Clipboard.getStringAsync(),
  // expo-clipboard has no clear function, so the content is replaced with an empty string.
  clear: () => setText(''),
};
