// Japanese text of Settings and the screens that it leads to.
export default {
  settings: {
    title: '設定',
    sections: { vault: '保管庫', security: 'セキュリティ', display: '表示', information: '情報' },
    biometrics: {
      title: '指紋でのロック解除',
      turnOn: '指紋でのロック解除をオンにするには、PINを入力してください。',
      turnOff: '指紋でのロック解除をオフにするには、PINを入力してください。',
    },
    allowHttp: { title: 'HTTPサイトを許可', note: '暗号化されません。送信前に毎回警告します。' },
    autoLockMinutes: {
      title: '自動ロック',
      note: 'Scanlatchを離れてからロックされるまでの時間です。',
      immediately: 'すぐに',
      after_other: '{{count}}分後',
    },
    clipboardClearSec: {
      title: 'クリップボード消去',
      note: 'コピーした認証情報がクリップボードに残る時間です。iPhoneでは、Scanlatchを離れてから25秒以内に消去されます。',
      after_other: '{{count}}秒後',
    },
    appearance: {
      title: '外観',
      note: '「システム」は端末のライト／ダーク設定に合わせます。',
      system: 'システム',
      light: 'ライト',
      dark: 'ダーク',
    },
    language: {
      title: '言語',
      note: '端末が表示する権限の確認は、端末の言語になります。',
      system: '端末と同じ',
    },
    sortOrder: {
      title: '並べ替え',
      note: 'お気に入りは常に先頭に表示されます。',
      name: '名前順',
      lastUsed: '最近使った順',
    },
  },
  changePin: {
    title: 'PINを変更',
    current: { title: '現在のPINを入力', message: '続いて新しいPINを設定します。' },
    done: 'PINを変更しました。',
  },
  vaultCheck: {
    title: '保管庫チェック',
    offline: 'この端末内でチェックしました。外部には何も送信していません。',
    allGood: 'パスワードに問題はありません',
    attention_other: '{{count, number}}件の確認が必要です',
    pending: {
      title: '保留中の登録（{{total, number}}）',
      message: 'サイトから確認が届いていません。開いて再送信してください。',
    },
    reused: {
      title: '使い回しのパスワード（{{total, number}}）',
      message:
        '1つ漏れるとすべてが危険です。各サイトで新しいパスワードを設定し、ここに保存してください。',
    },
    short: {
      title: '短いパスワード（{{total, number}}）',
      message: '{{limit}}文字未満です。サイトでより長いものを設定し、ここに保存してください。',
    },
  },
  integration: {
    title: '連携情報',
    intro:
      'サイト運営者向けの情報です。ログイン画面にQRコードを表示し、端末からJSONのPOSTを1回受け取り、そのセッションIDを表示したブラウザをログインさせます。',
    codes: {
      title: 'QRコード',
      note: '値はすべてパーセントエンコードし、スペースは%20にします。コードは最大2,048文字です。urlのホストは、アカウントに保存されたホストと完全に一致する必要があります。sidはランダムで、有効期間が短く、1回限りのものにします。登録のneedはpassword、otp、bothのいずれかです。任意のtitleは表示名の候補になります。',
    },
    requests: {
      title: '端末が送信する内容',
      note: 'urlにapplication/jsonでPOSTします。Cookieは送りません。otpはアカウントに2段階認証キーがある場合に、otpSecretは登録時にキーを作成した場合に送信されます。登録は再送信されることがあるため、重複しても問題がないようにしてください。',
    },
    replies: {
      title: 'サイトが返す内容',
      note: '15秒以内に64 KB以下で応答してください。messageは最大300文字のプレーンテキストで表示され、confirmコードはユーザーがブラウザに入力します。ステータスが5xxなら再試行できます。リダイレクトには従わず、それ以外の応答は拒否として扱います。',
    },
    formats: {
      signInCode: 'ログインコード',
      registrationCode: '登録コード',
      accountCode: 'アカウントコード',
      otpCode: '2段階認証の設定コード',
      signInRequest: 'ログインリクエスト',
      registrationRequest: '登録リクエスト',
      successReply: '成功（ステータス200）',
      confirmReply: '入力用コード付きの成功（任意）',
      refusalReply: '拒否（ステータス4xx）',
    },
  },
  about: {
    title: 'このアプリについて',
    version: 'バージョン {{version}}',
    licences: 'ライセンス情報',
    privacy: {
      title: 'プライバシー',
      message:
        'Scanlatchにはサーバーも会員登録も利用分析もありません。保管庫はこの端末内で暗号化されます。送るのはログインまたは登録の情報だけで、「送信」をタップしたときに、確認したサイトへ送ります。カメラの映像は保存しません。',
    },
  },
};
