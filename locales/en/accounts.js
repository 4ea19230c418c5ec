// English text of Accounts, Account detail, Account edit and the Generator.
export default {
  accounts: {
    title: 'Accounts',
    search: 'Search accounts',
    scan: 'Scan',
    add: 'Add account',
    lockNow: 'Lock now',
    choose: 'Choose an account',
    untitled: 'Untitled',
    pending: 'Pending',
    favourite: 'Favourite',
    empty: {
      title: 'No accounts yet',
      message: 'Scan an account or two-factor code, or type in your first login.',
      scan: 'Scan code',
      add: 'Add manually',
    },
  },
  detail: {
    title: 'Account',
    details: 'Details',
    host: 'Host',
    otpSettings: 'Code settings',
    otpDigits: '{{digits}} digits',
    otpCounter: 'counter {{counter}}',
    passwordUntil: 'Password until {{date}}',
    addFavourite: 'Add to favourites',
    removeFavourite: 'Remove from favourites',
    history: 'Last sign-ins',
    noHistory: 'None yet. They appear here after you scan this site’s sign-in code.',
    dates: {
      lastUsedAt: 'Last used {{date}}',
      updatedAt: 'Changed {{date}}',
      createdAt: 'Added {{date}}',
    },
    delete: {
      title: 'Delete {{name}}?',
      message:
        'Its password, two-factor key and history are removed from this phone for good. Make sure you can still get into the site.',
      confirm: 'Delete account',
      done: 'Account deleted.',
    },
    combine: {
      action: 'Combine',
      title: 'Combine these accounts?',
      message:
        'The one-time code and notes of “{{source}}” move into “{{target}}”, leaving one account.',
      confirm: 'Combine accounts',
    },
  },
  edit: {
    title: 'Edit account',
    newTitle: 'New account',
    hostExample: 'example.com',
    generatePassword: 'Generate password',
    generateKey: 'Generate key',
    scanKey: 'Scan key',
    otpSecretHint: 'Optional. A site shows it when you turn on two-factor sign-in.',
    more: 'More',
    existingGroups: 'Existing groups',
    otherHostsHint: 'One on each line. This account can sign in there too.',
    duplicate: {
      title: 'You already have this account',
      message:
        '{{login}} at {{host}} is already saved. Updating it replaces its password or two-factor key with the one here.',
      keepBoth: 'Keep both',
      update: 'Update the saved one',
    },
    join: {
      title: 'Add to an existing account',
      message: 'Keep this key together with a password you’ve already saved.',
    },
    replaceKey: { title: 'Replace the two-factor key?', confirm: 'Replace key' },
    removeKey: { title: 'Remove the two-factor key?', confirm: 'Remove key' },
    keyLossWarning:
      'The key now saved for “{{name}}” will be gone for good. Go on only if the site no longer uses it.',
  },
  generator: {
    title: 'Generator',
    mode: 'What to generate',
    modes: { password: 'Password', otp: 'Two-factor key' },
    use: { password: 'Use this password', otp: 'Use this key' },
    value: 'Generated value',
    regenerate: 'Regenerate',
    length: 'Length',
    shorter: 'Shorter',
    longer: 'Longer',
    options: {
      lowercase: 'Lowercase',
      uppercase: 'Uppercase',
      digits: 'Digits',
      symbols: 'Symbols',
      excludeLookAlikes: 'Exclude look-alikes',
    },
    otpNote:
      'A random 160-bit key in Base32, for sites that let you bring your own two-factor key.',
  },
};
