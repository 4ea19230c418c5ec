// Walks through every screen and state. A tour is `{ vault, run({ app, page, captureScreen }) }`.
import { accountsTour, editTour } from './accounts.js';
import { exportTour, importTour } from './backup.js';
import { lockTour, recoveryTour } from './lock.js';
import { settingsTour } from './settings.js';
import { registerTour, signInTour, warningsTour } from './signIn.js';

export const TOURS = {
  lock: lockTour,
  recovery: recoveryTour,
  accounts: accountsTour,
  edit: editTour,
  'sign-in': signInTour,
  warnings: warningsTour,
  register: registerTour,
  export: exportTour,
  import: importTour,
  settings: settingsTour,
};
