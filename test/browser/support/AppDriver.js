// What a browser test does to the app and to the simulated phone around it.
import { drawCode } from '../../../dev/site/controls.js';

export const PIN = '2468';

export class AppDriver {
  constructor({ frame, site, clock }) {
    this.frame = frame;
    this.site = site;
    this.clock = clock;
  }

  getButton(name) {
    return this.frame.getByRole('button', { name, exact: true });
  }

  // Screens beneath the current one stay mounted, so hidden matches are left out.
  getText(text) {
    return this.frame.getByText(text, { exact: true }).filter({ visible: true });
  }

  // Takes the names in DEFAULT_SWITCHES, and resolves once the app has applied the changes.
  async setSwitches(changes) {
    if (changes.site && changes.site !== 'up') this.site.allowFailures();
    const revision = this.site.setSwitches(changes);
    await this.frame.locator(`html[data-switches-revision="${revision}"]`).waitFor();
  }

  async showCode(text) {
    await this.setSwitches({ cameraImage: await drawCode(text) });
  }

  async runInBackground(durationMs) {
    await this.setSwitches({ inBackground: true });
    await this.clock.advance(durationMs);
    await this.setSwitches({ inBackground: false });
  }
}
