// Distributes an entry's addresses over host, loginUrl, otherHosts and the notes.
import { MAX_FIELD_LENGTH } from '../../constants/limits.js';
import { getHostKey, normalizeHostInput, normalizeOtherHost } from '../hosts/savedHost.js';
import { toTrimmedText } from './text.js';

function selectPrimaryUrl(urls) {
  const webUrl = urls.length > 1 ? urls.find(normalizeOtherHost) : undefined;
  return webUrl ?? urls[0] ?? '';
}

/** Returns `{ host, loginUrl, otherHosts, unusedUrls }`. The first web address gives the host. */
export function readEntryAddresses(values) {
  const urls = values.map(toTrimmedText).filter(Boolean);
  const primaryUrl = selectPrimaryUrl(urls);
  const { host, loginUrl } = normalizeHostInput(primaryUrl);
  const isTooLong = loginUrl?.length > MAX_FIELD_LENGTH;
  const unusedUrls = primaryUrl && (!host || isTooLong) ? [primaryUrl] : [];

  const otherHostsByKey = new Map();
  for (const url of urls) {
    if (url === primaryUrl) continue;
    const otherHost = normalizeOtherHost(url);
    const key = getHostKey(url);
    if (otherHost && key !== getHostKey(primaryUrl) && !otherHostsByKey.has(key)) {
      otherHostsByKey.set(key, otherHost);
    } else {
      unusedUrls.push(url);
    }
  }
  const otherHosts = Array.from(otherHostsByKey.values());
  return { host, loginUrl: isTooLong ? null : loginUrl, otherHosts, unusedUrls };
}
