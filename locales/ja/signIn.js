// Japanese text of the Scanner, Sign-in confirm, the Offline panel and Register.
export default {
  scanner: {
    title: 'スキャナー',
    close: 'スキャナーを閉じる',
    hint: 'QRコードにカメラを向けてください',
    keyHint: '2段階認証の設定コードにカメラを向けてください',
    torchOn: 'ライトをオン',
    torchOff: 'ライトをオフ',
    photo: '写真から読み取る',
    paste: 'コードを貼り付け',
    openSettings: '設定を開く',
    denied: {
      title: 'カメラへのアクセスがオフです',
      message:
        'QRコードの読み取りにはカメラが必要です。Scanlatchが録画することはありません。端末の設定で許可してください。',
    },
    failed: {
      title: 'カメラを起動できません',
      message:
        'ほかのアプリが使用中かもしれません。そのアプリを閉じてから、スキャナーを開き直してください。',
    },
  },
  target: {
    https: 'HTTPS',
    http: 'HTTP',
    httpRefused: 'このサイトは暗号化されていません',
    destination: '送信先は {{url}} のみ',
    source: {
      link: 'このコードはカメラではなくリンクから開かれました。リンクは誰でも送れます。',
      photo: 'このコードはカメラではなく写真から読み取られました。画像は誰でも送れます。',
      paste: 'このコードはカメラで読み取らずに貼り付けられました。テキストは誰でも送れます。',
    },
    sourceDialog: {
      title: 'ご自身で始めた操作ですか？',
      message:
        '誰かから届いたコードの場合、続けるとその人が{{host}}のあなたのアカウントに入れてしまいます。',
      confirm: 'はい、自分で始めました',
    },
    httpDialog: {
      title: '暗号化せずに送信しますか？',
      message:
        '{{host}}はHTTPを使っているため、同じネットワーク上の誰かにパスワードを読まれるおそれがあります。',
      confirm: 'このまま送信',
    },
  },
  signIn: {
    title: 'ログイン',
    question: 'このログインページはご自身で開きましたか？違う場合はキャンセルしてください。',
    signInAs: '使用するアカウント',
    lastUsed: '最終使用：{{time}}',
    neverUsed: 'ここでは未使用',
    noAccount: 'このホストのアカウントは保存されていません。',
    addAccount: 'このホストのアカウントを追加',
    lookalike: {
      title: '{{savedHost}}ではありません',
      message:
        'あなたのアカウントは{{savedHost}}のものです。このアドレスは似ているだけで、パスワードを盗む手口かもしれません。',
    },
    endpoint: {
      path: '送信先のページが以前と異なります',
      port: '送信先のポートが以前と異なります',
      downgrade: 'HTTPSからHTTPに変わっています',
      message:
        '以前は{{previous}}でログインしました。変更に心当たりがある場合のみ送信してください。',
    },
    success: {
      title: 'ログインしました',
      message: '{{host}}に戻ってください。ページは自動で進みます。',
    },
    confirmCode: {
      title: 'あと少しです',
      message: 'ご自身で開いた{{host}}のページに、このコードを入力してください。',
      warning:
        'このコードは誰にも教えないでください。聞いてくる相手は、あなたになりすまそうとしています。',
    },
    failure: 'ログインできませんでした',
    scanAgain: 'もう一度スキャン',
    notLogged:
      '今回の結果を履歴に追加できませんでした。端末の空き容量が不足している可能性があります。',
  },
  outcome: {
    siteSays: '{{host}}からのメッセージ',
    clockSkew_other:
      '端末の時計がサイトと{{count, number}}秒ずれているため、ワンタイムコードが通らなかったようです。日付と時刻を自動設定にしてください。',
    reasons: {
      siteRefused: 'サイトがリクエストを拒否しました。',
      redirect: 'サイトが情報を別のアドレスに転送しようとしたため、中止しました。',
      unexpectedReply: 'サイトの応答を解釈できませんでした。',
      replyTooLarge: 'サイトの応答が64 KBを超えたため、読み込みを中止しました。',
      serverError:
        'サイトで問題が発生しました（エラー{{status}}）。しばらくしてからお試しください。',
      timeout: 'サイトが15秒以内に応答しませんでした。',
      unreachable: 'サイトに接続できませんでした。',
      offline: '端末がオフラインのため、何も送信していません。',
    },
  },
  register: {
    title: '登録',
    question:
      'このサイトにアカウントを作成しますか？ご自身でページを開いた場合のみ続けてください。',
    displayName: '表示名',
    optional: 'このサイトでは必須ではありません。',
    add: { password: 'パスワードを追加', otp: '2段階認証キーを追加' },
    generate: { password: 'パスワードを再生成', otp: 'キーを再生成' },
    alreadySaved:
      'このサイトには同じログインIDのアカウントがあります。既存のものは残したまま、もう1つ追加します。',
    reusesSecrets: '保存済みの認証情報を使って、保留中の登録を完了します。',
    success: {
      title: 'アカウントを作成しました',
      message: '保管庫に保存しました。{{host}}のログインコードをスキャンして使えます。',
    },
    pending: {
      title: '保留中として保存しました',
      message: '{{host}}からアカウントの確認が届いていません。認証情報は保管庫に保存されています。',
    },
    unconfirmed: 'サイトからこのアカウントの確認が届いていません。',
    resendHint: '「再送信」は同じ認証情報を使うので、安心してやり直せます。',
    mayExist:
      'アカウントは作成済みかもしれません。まずログインを試し、できなければ新しい登録コードをスキャンしてください。同じ認証情報が使われます。',
    refusedHint:
      'ログインIDがすでに使われている場合は、別のものにしてください。同じ認証情報が使われます。',
    changeLogin: 'ログインIDを変更',
    resend: '再送信',
    scanFresh: '新しいコードをスキャン',
    viewAccount: 'アカウントを表示',
  },
  offline: {
    title: 'オフラインでログイン',
    typeOnlyAt: '{{host}}にのみ入力してください。先にブラウザのアドレスを確認しましょう。',
    holdHint: '目のアイコンを押している間、パスワードが表示されます。',
    tryAnyway: 'このまま試す',
  },
};
