// Stand-in for the connection state, driven by the airplane mode switch.
import { switches } from './support/switches.js';

export const network = {
  isConnected: async () => !switches.getState().airplaneMode,
};
