// Query strings of scanned codes. URLSearchParams would turn a "+" in a secret into a space.

/** Returns each parameter's lower-case `name`, undecoded `value` (null with no "=") and `text`. */
export function splitQuery(query) {
  // Some sites escape the URI as HTML before they draw the code.
  const segments = query.split(/&(?:amp;)?/).filter(Boolean);
  return segments.map((text) => {
    const separatorIndex = text.indexOf('=');
    if (separatorIndex === -1) return { name: text.toLowerCase(), value: null, text };
    const name = text.slice(0, separatorIndex).toLowerCase();
    return { name, value: text.slice(separatorIndex + 1), text };
  });
}

/** Returns `text` percent-decoded, or null when an escape is malformed or not UTF-8. */
export function decodePercentEscapes(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/** For display names only: "Air+Canada" is form-encoded, while "Disney+" and "C++" are not. */
export function replacePlusBetweenWords(text) {
  return text.replace(/([^+])\+(?=[^+])/g, '$1 ');
}
