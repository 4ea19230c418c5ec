// Stand-in for app switcher protection: the background cover turns from translucent to opaque.
import './support/system.css';

export const screenPrivacy = {
  async enable() {
    document.body.classList.add('screen-private');
  },
};
