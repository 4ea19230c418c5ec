// English text of Backup, Export and Import.
export default {
  backup: {
    title: 'Backup and import',
    heading: 'Keep a copy elsewhere',
    message:
      'Your vault opens only on this phone. If you lose the phone, a backup is the only way to get it back.',
    reminder: 'Back up your changes',
    status: {
      outdated: 'Some changes aren’t in any backup',
      current: 'Nothing new to back up',
      lastExport: 'Last export {{time}}',
    },
  },
  export: {
    title: 'Export a backup',
    identity: 'A backup holds every secret in your vault.',
    intro_one:
      'Your {{count, number}} account goes into a file, encrypted with a passphrase that you choose.',
    intro_other:
      'All {{count, number}} accounts go into one file, encrypted with a passphrase that you choose.',
    incomplete: 'This backup will be incomplete',
    passphraseHint: 'At least {{limit}} characters. A few unrelated words work well.',
    warning: 'Nobody can open the backup without this passphrase, so write it down somewhere safe.',
    start: 'Export',
    encrypting: 'Encrypting your backup',
    question: 'Did you keep the file?',
    advice: 'Put it somewhere other than this phone, such as a computer or a cloud drive.',
    kept: 'Yes, I kept it',
    shareAgain: 'Share again',
    recorded: 'Good. Your backup is noted.',
    empty: {
      title: 'Nothing to back up yet',
      message: 'Add an account first, then come back here.',
    },
  },
  import: {
    title: 'Import',
    summary: 'From a backup, an authenticator or a password manager',
    heading: 'Bring your accounts',
    message:
      'Choose a Scanlatch backup, or an export from another authenticator or password manager. You’ll see a preview first.',
    chooseFile: 'Choose a file',
    transfer: {
      title: 'Scan transfer codes',
      message: 'From Google Authenticator',
      progress: '{{received}} of {{total}}',
      hint: 'Show the next code',
      finish: 'Import these only',
    },
    guide: {
      link: 'How to export from your app',
      title: 'How to export',
      authenticator: 'Authenticators',
      passwordManager: 'Password managers',
    },
    encrypted: {
      title: 'This file is encrypted',
      message: 'Enter the passphrase that you chose when you exported it from {{source}}.',
    },
    open: 'Open file',
    reading: 'Reading your accounts',
    saving: 'Saving your accounts',
    counts: '{{added}}, {{duplicates}}',
    newCount_one: '{{count, number}} new',
    newCount_other: '{{count, number}} new',
    duplicateCount_one: '{{count, number}} duplicate',
    duplicateCount_other: '{{count, number}} duplicates',
    skippedCount_one: '{{count, number}} left out',
    skippedCount_other: '{{count, number}} left out',
    pairCount_one: '{{count, number}} pair to join',
    pairCount_other: '{{count, number}} pairs to join',
    mode: 'How to import',
    modes: {
      merge: { title: 'Merge', message: 'Add the new accounts and skip identical duplicates.' },
      replace: {
        title: 'Replace all',
        message: 'Remove every account here and keep only the imported ones.',
      },
    },
    sections: {
      skipped: {
        title: 'Left out',
        message: 'These won’t be imported. Keep them in the other app.',
      },
      warnings: {
        title: 'Imported without their codes',
        message: 'Keep using the other app for these codes.',
      },
      conflicts: {
        title: 'Duplicates that differ',
        message: 'The host and login are already saved, with other details.',
      },
      pairs: {
        title: 'Passwords and codes to join',
        message: 'Each pair becomes one account. Turn off any that don’t belong together.',
      },
    },
    differs: 'Differs in: {{fields}}',
    forAll: 'For all of them',
    choices: { combine: 'Combine', keepBoth: 'Keep both', skip: 'Skip' },
    pair: 'Password: {{password}}\nCode: {{code}}',
    commit: { merge: 'Import accounts', replace: 'Replace all accounts' },
    replace: {
      title: 'Replace everything?',
      message_one:
        'This removes the {{count, number}} account on this phone, and its history, for good.',
      message_other:
        'This removes the {{count, number}} accounts on this phone, and their history, for good.',
      pending: 'Pending registrations go too: {{names}}',
      confirm: 'Remove and replace',
    },
    done: {
      title: 'Import complete',
      message_one: 'Your vault now holds {{count, number}} account.',
      message_other: 'Your vault now holds {{count, number}} accounts.',
    },
    deleteExport: {
      title: 'Now delete the export',
      message:
        'It isn’t encrypted, so anyone who finds it can read your secrets. Empty the bin too.',
    },
  },
};
