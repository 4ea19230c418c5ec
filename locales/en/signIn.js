// English text of the Scanner, Sign-in confirm, the Offline panel and Register.
export default {
  scanner: {
    title: 'Scanner',
    close: 'Close scanner',
    hint: 'Point the camera at a QR code',
    keyHint: 'Point the camera at the two-factor setup code',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    photo: 'Read from a photo',
    paste: 'Paste a code',
    openSettings: 'Open settings',
    denied: {
      title: 'Camera access is off',
      message:
        'Scanlatch needs the camera to read QR codes, and never records anything. Allow it in your phone’s settings.',
    },
    failed: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it. Close that app, then open the scanner again.',
    },
  },
  target: {
    https: 'HTTPS',
    http: 'HTTP',
    httpRefused: 'This site isn’t encrypted',
    destination: 'Sent only to {{url}}',
    source: {
      link: 'This code came from a link, not from your camera. Anyone can send you a link.',
      photo: 'This code came from a photo, not from your camera. Anyone can send you a picture.',
      paste: 'This code was pasted, not seen by your camera. Anyone can send you a text.',
    },
    sourceDialog: {
      title: 'Did you start this yourself?',
      message: 'If someone sent you this code, going on lets them into your account at {{host}}.',
      confirm: 'Yes, I started it',
    },
    httpDialog: {
      title: 'Send without encryption?',
      message: '{{host}} uses HTTP, so anyone on this network could read your password.',
      confirm: 'Send anyway',
    },
  },
  signIn: {
    title: 'Sign in',
    question: 'Did you open this site’s sign-in page yourself? If not, cancel.',
    signInAs: 'Sign in as',
    lastUsed: 'Last used {{time}}',
    neverUsed: 'Not used here before',
    noAccount: 'You have no account saved for this host.',
    addAccount: 'Add account for this host',
    lookalike: {
      title: 'This is not {{savedHost}}',
      message:
        'Your account is at {{savedHost}}. This address only looks like it, and may be a trick to steal your password.',
    },
    endpoint: {
      path: 'This code points to a different page',
      port: 'This code points to a different port',
      downgrade: 'This code drops from HTTPS to HTTP',
      message: 'You signed in at {{previous}} before. Send only if you expect this change.',
    },
    success: { title: 'Signed in', message: 'Go back to {{host}}. The page continues by itself.' },
    confirmCode: {
      title: 'One more step',
      message: 'Type this code into the {{host}} page that you opened.',
      warning: 'Never give this code to anyone. Whoever asks for it is trying to sign in as you.',
    },
    failure: 'Not signed in',
    scanAgain: 'Scan again',
    notLogged: 'This attempt couldn’t be added to your history. The phone may be out of space.',
  },
  outcome: {
    siteSays: '{{host}} says',
    clockSkew_one:
      'This phone’s clock is {{count, number}} second off the site’s, which is probably why the one-time code failed. Set the date and time to automatic.',
    clockSkew_other:
      'This phone’s clock is {{count, number}} seconds off the site’s, which is probably why the one-time code failed. Set the date and time to automatic.',
    reasons: {
      siteRefused: 'The site turned the request down.',
      redirect: 'The site tried to pass your details on to another address, so Scanlatch stopped.',
      unexpectedReply: 'The site’s answer wasn’t one that Scanlatch understands.',
      replyTooLarge: 'The site’s answer was over 64 KB, so Scanlatch stopped reading it.',
      serverError: 'The site had a problem (error {{status}}). Try again in a moment.',
      timeout: 'The site didn’t answer within 15 seconds.',
      unreachable: 'The site couldn’t be reached.',
      offline: 'This phone is offline, so nothing was sent.',
    },
  },
  register: {
    title: 'Register',
    question: 'Create an account on this site? Go on only if you opened its page yourself.',
    displayName: 'Display name',
    optional: 'This site doesn’t ask for one.',
    add: { password: 'Add a password', otp: 'Add a two-factor key' },
    generate: { password: 'Generate another password', otp: 'Generate another key' },
    alreadySaved:
      'You already have an account with this login here. It stays as it is, and this adds a second one.',
    reusesSecrets:
      'This finishes your pending registration, with the secrets that were saved for it.',
    success: {
      title: 'Account created',
      message: 'It’s in your vault. Scan the sign-in code at {{host}} to use it.',
    },
    pending: {
      title: 'Saved as pending',
      message: '{{host}} hasn’t confirmed the account. Its secrets are safe in your vault.',
    },
    unconfirmed: 'The site hasn’t confirmed this account.',
    resendHint: 'Resend uses the same secrets, so it’s safe to try again.',
    mayExist:
      'The account may already exist, so try signing in with it. If that fails, scan a fresh registration code. The same secrets are used.',
    refusedHint: 'If the login is taken, choose another one. The same secrets are used.',
    changeLogin: 'Change login',
    resend: 'Resend',
    scanFresh: 'Scan a fresh code',
    viewAccount: 'View account',
  },
  offline: {
    title: 'Offline sign-in',
    typeOnlyAt: 'Type these only into {{host}}. Check the browser’s address first.',
    holdHint: 'Hold the eye to see the password.',
    tryAnyway: 'Try anyway',
  },
};
