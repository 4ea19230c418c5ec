// Values shared by the demo server, the stand-ins and the browser tests.
export const DEMO_HOST = 'example.test';
export const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export const DEFAULT_SWITCHES = {
  airplaneMode: false,
  cameraDenied: false,
  // A data URL of the picture in front of the camera, or '' for none.
  cameraImage: '',
  // Whether the site asks for a number from the phone before it signs the browser in.
  confirmNumber: false,
  // 'none' | 'enrolled' | 'changed'
  fingerprint: 'none',
  inBackground: false,
  // 'working' | 'failsReads' | 'failsWrites'
  keystore: 'working',
  // 'up' | 'down' | 'slow' | '401' | '500'
  site: 'up',
};
