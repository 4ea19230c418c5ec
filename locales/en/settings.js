// English text of Settings and the screens that it leads to.
export default {
  settings: {
    title: 'Settings',
    sections: {
      vault: 'Vault',
      security: 'Security',
      display: 'Display',
      information: 'Information',
    },
    biometrics: {
      title: 'Fingerprint unlock',
      turnOn: 'Enter your PIN to turn fingerprint unlock on.',
      turnOff: 'Enter your PIN to turn fingerprint unlock off.',
    },
    allowHttp: { title: 'Allow HTTP sites', note: 'Unencrypted. You’re warned before each send.' },
    autoLockMinutes: {
      title: 'Auto-lock',
      note: 'How long Scanlatch stays unlocked after you leave it.',
      immediately: 'Immediately',
      after_one: 'After {{count}} minute',
      after_other: 'After {{count}} minutes',
    },
    clipboardClearSec: {
      title: 'Clear clipboard',
      note: 'How long a copied secret stays on the clipboard. On an iPhone it goes at most 25 seconds after you leave Scanlatch.',
      after_one: 'After {{count}} second',
      after_other: 'After {{count}} seconds',
    },
    appearance: {
      title: 'Appearance',
      note: 'System follows your phone’s light or dark setting.',
      system: 'System',
      light: 'Light',
      dark: 'Dark',
    },
    language: {
      title: 'Language',
      note: 'The phone’s own permission prompts follow its language.',
      system: 'Same as the phone',
    },
    sortOrder: {
      title: 'Sort accounts',
      note: 'Favourites always come first.',
      name: 'By name',
      lastUsed: 'By last use',
    },
  },
  changePin: {
    title: 'Change PIN',
    current: { title: 'Enter your current PIN', message: 'Then you can choose a new one.' },
    done: 'Your PIN has been changed.',
  },
  vaultCheck: {
    title: 'Vault check',
    offline: 'Checked on this phone. Nothing was sent anywhere.',
    allGood: 'Your passwords look good',
    attention_one: '{{count, number}} account needs attention',
    attention_other: '{{count, number}} accounts need attention',
    pending: {
      title: 'Pending registrations ({{total, number}})',
      message: 'The site hasn’t confirmed these. Open one to resend it.',
    },
    reused: {
      title: 'Reused passwords ({{total, number}})',
      message:
        'One leak would open all of them. Set a new password on each site, and save it here.',
    },
    short: {
      title: 'Short passwords ({{total, number}})',
      message:
        'These have fewer than {{limit}} characters. Set a longer one on the site, and save it here.',
    },
  },
  integration: {
    title: 'Integration info',
    intro:
      'For people who run a site. Show a QR code on your sign-in form, take one JSON post from the phone, and sign in the browser that was shown that session id.',
    codes: {
      title: 'QR codes',
      note: 'Percent-encode every value, with %20 for a space. A code holds up to 2,048 characters. The url must be on the very host that the account is saved for. The sid must be random, short-lived and usable once. A registration’s need is password, otp or both. An optional title suggests its display name.',
    },
    requests: {
      title: 'What the phone posts',
      note: 'A POST to the url as application/json, with no cookies. The otp is sent when the account has a two-factor key, and the otpSecret when a registration made one. A registration can be sent again, so a repeat must be harmless.',
    },
    replies: {
      title: 'What your site answers',
      note: 'Answer within 15 seconds and 64 KB. The user sees your message as plain text, up to 300 characters, and types a confirm code into their browser. A 5xx status lets them retry. Redirects are never followed, and any other answer counts as a refusal.',
    },
    formats: {
      signInCode: 'Sign-in code',
      registrationCode: 'Registration code',
      accountCode: 'Account code',
      otpCode: 'Two-factor setup code',
      signInRequest: 'Sign-in request',
      registrationRequest: 'Registration request',
      successReply: 'Success, status 200',
      confirmReply: 'Success with a code to type (optional)',
      refusalReply: 'Refusal, status 4xx',
    },
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    licences: 'Open-source licences',
    privacy: {
      title: 'Privacy',
      message:
        'Scanlatch has no server, no account and no analytics. Your vault is encrypted on this phone. Scanlatch sends only a sign-in or a registration, to the site you confirmed, when you tap Send. Camera pictures are never stored.',
    },
  },
};
