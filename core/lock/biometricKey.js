// The fingerprint's route to the vault key: a keystore entry bound to the enrolled fingerprints.
import { didSucceed } from '../async.js';
import { decodeBase64, encodeBase64 } from '../crypto/base64.js';
import { AppError } from '../errors.js';
import { parseJsonOrNull } from '../json.js';

export function createBiometricKey({ biometrics, settings, runWithGracePeriod }) {
  async function runPrompt(showPrompt) {
    try {
      return await runWithGracePeriod(showPrompt);
    } catch {
      throw new AppError('biometricCancelled');
    }
  }

  async function enable(vaultKey, promptText) {
    const text = JSON.stringify({ keyId: vaultKey.id, key: encodeBase64(vaultKey.bytes) });
    await runPrompt(() => biometrics.saveKey(text, promptText));
    try {
      await settings.update({ biometricEnabled: true });
    } catch (error) {
      await didSucceed(biometrics.removeKey());
      throw error;
    }
  }

  async function disable() {
    await settings.update({ biometricEnabled: false });
    await didSucceed(biometrics.removeKey());
  }

  /** Prompts, and returns the vault key if `acceptsKeyId` accepts its id. */
  async function readVaultKey(promptText, acceptsKeyId) {
    const text = await runPrompt(async () => {
      const isUsable = settings.getState().biometricEnabled && (await biometrics.isAvailable());
      return isUsable ? biometrics.readKey(promptText) : null;
    });
    const entry = parseJsonOrNull(text);
    if (entry && acceptsKeyId(entry.keyId)) {
      return { id: entry.keyId, bytes: decodeBase64(entry.key) };
    }
    await didSucceed(disable());
    throw new AppError('biometricChanged');
  }

  const isAvailable = () => biometrics.isAvailable().catch(() => false);
  const clear = () => didSucceed(biometrics.removeKey());

  return { isAvailable, enable, disable, readVaultKey, clear };
}
