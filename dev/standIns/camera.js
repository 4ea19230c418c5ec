// Stand-in camera: a video stream of the picture chosen on the demo page, for expo-camera to decode.
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';

import { DEMO_ORIGIN, switches } from './support/switches.js';

const FRAME_WIDTH = 750;
const FRAME_HEIGHT = 1500;
const MIN_IMAGE_SIZE = 420;
const FRAME_INTERVAL_MS = 200;

let wasPermissionRequested = false;
let hasDecodedCode = false;

class ReportingBarcodeDetector extends BarcodeDetector {
  async detect(source) {
    const barcodes = await super.detect(source);
    hasDecodedCode ||= barcodes.length > 0;
    return barcodes;
  }
}

function drawFrame(context, image) {
  context.fillStyle = '#2c2c2e';
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  if (image.naturalWidth === 0) return;
  const size = Math.max(MIN_IMAGE_SIZE, image.naturalWidth);
  context.imageSmoothingEnabled = false;
  context.drawImage(image, (FRAME_WIDTH - size) / 2, (FRAME_HEIGHT - size) / 2, size, size);
}

function openStream(image) {
  const canvas = document.createElement('canvas');
  canvas.width = FRAME_WIDTH;
  canvas.height = FRAME_HEIGHT;
  const context = canvas.getContext('2d', { alpha: false });
  const stream = canvas.captureStream();
  drawFrame(context, image);
  const timerId = setInterval(() => drawFrame(context, image), FRAME_INTERVAL_MS);

  const [track] = stream.getVideoTracks();
  // expo-camera mirrors a track that reports no facingMode.
  const settings = { ...track.getSettings(), facingMode: 'environment' };
  track.getSettings = () => settings;
  track.stop = () => {
    MediaStreamTrack.prototype.stop.call(track);
    clearInterval(timerId);
    // The demo page answers this message by pointing the camera at the next step's code.
    if (hasDecodedCode) window.parent.postMessage('scanFinished', '*');
    hasDecodedCode = false;
  };
  return stream;
}

function getPermissionState() {
  if (switches.getState().cameraDenied) return 'denied';
  return wasPermissionRequested ? 'granted' : 'prompt';
}

export function installCamera() {
  // By default the decoder downloads its WebAssembly file from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => `${DEMO_ORIGIN}/demo/decoder.wasm` } });
  globalThis.BarcodeDetector = ReportingBarcodeDetector;

  const image = new Image();
  switches.subscribe(() => {
    image.src = switches.getState().cameraImage;
  });

  navigator.mediaDevices.getUserMedia = async () => {
    wasPermissionRequested = true;
    if (getPermissionState() === 'denied') {
      throw new DOMException('Permission denied', 'NotAllowedError');
    }
    return openStream(image);
  };

  const queryPermission = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async (descriptor) =>
    descriptor.name === 'camera' ? { state: getPermissionState() } : queryPermission(descriptor);
}
