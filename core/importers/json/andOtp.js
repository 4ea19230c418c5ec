// andOTP's plain backup, a JSON array.
const LEGACY_LABEL = /^(.+?) - (.+)$/;

/** Older versions have no `issuer`, and write the label as "Issuer - account". */
function getNames({ issuer, label }) {
  const match = issuer === undefined && LEGACY_LABEL.exec(label);
  return match ? { issuer: match[1], login: match[2] } : { issuer, login: label };
}

function toEntry(record) {
  const { type, secret, algorithm, digits, period, counter, pin } = record;
  return {
    ...getNames(record),
    groups: record.tags,
    otp: { type, secret, algorithm, digits, period, counter, pin },
  };
}

export function identifyAndOtp(json) {
  const isAndOtpRecord = (record) => record?.secret !== undefined && record.label !== undefined;
  if (!Array.isArray(json) || !json.some(isAndOtpRecord)) return null;
  return { format: 'andOTP', loadContent: () => ({ records: json, toEntry }) };
}
