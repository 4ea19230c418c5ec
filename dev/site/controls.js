// The switches' state, with the routes through which the demo page sets it and the app follows it.
import { fileURLToPath } from 'node:url';

import express from 'express';
import QRCode from 'qrcode';

import { DEFAULT_SWITCHES } from './defaults.js';

const DECODER_PATH = fileURLToPath(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));

// The lowest error correction level holds the most text: 2,953 bytes.
export function drawCode(text) {
  return QRCode.toDataURL(text, { errorCorrectionLevel: 'L' });
}

export function createControls() {
  const eventStreams = new Set();
  let switches = DEFAULT_SWITCHES;
  let revision = 0;

  function sendEvent(stream, name, data = {}) {
    stream.write(`id: ${revision}\nevent: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
  }

  // Returns the revision that the app reports once it has applied the changes.
  function setSwitches(changes) {
    const unknownName = Object.keys(changes).find((name) => !(name in DEFAULT_SWITCHES));
    if (unknownName) throw new Error(`Unknown switch: ${unknownName}`);
    switches = { ...switches, ...changes };
    revision += 1;
    eventStreams.forEach((stream) => sendEvent(stream, 'switches', switches));
    return revision;
  }

  function reinstallApp() {
    eventStreams.forEach((stream) => sendEvent(stream, 'reinstall'));
  }

  const router = express.Router();
  router.use(express.json());

  router.get('/events', (request, response) => {
    response.set({ 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-store' });
    eventStreams.add(response);
    response.on('close', () => eventStreams.delete(response));
    sendEvent(response, 'switches', switches);
  });

  router.get('/switches', (request, response) => response.json(switches));

  router.post('/switches', (request, response) => {
    setSwitches(request.body);
    response.json({});
  });

  router.post('/reinstall', (request, response) => {
    reinstallApp();
    response.json({});
  });

  // image is '' for a text that is empty or exceeds a QR code's capacity.
  router.post('/draw', async (request, response) => {
    response.json({ image: await drawCode(request.body.text).catch(() => '') });
  });

  router.get('/decoder.wasm', (request, response) => {
    response.sendFile(DECODER_PATH, { dotfiles: 'allow' });
  });

  return { router, getSwitches: () => switches, setSwitches, reinstallApp };
}
