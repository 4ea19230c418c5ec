// `npm run screenshots`: runs the screen tours with the browser tests' settings.
import path from 'node:path';

import baseConfig from '../../playwright.config.js';

const width = Number(process.env.SCREEN_WIDTH || baseConfig.use.viewport.width);
const height = Number(process.env.SCREEN_HEIGHT || baseConfig.use.viewport.height);

export default {
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.js',
  use: { ...baseConfig.use, viewport: { width, height }, deviceScaleFactor: 2 },
  webServer: { ...baseConfig.webServer, cwd: path.resolve(import.meta.dirname, '../..') },
};
