// Japanese text of Setup, Lock and the recovery screens.
export default {
  setup: {
    tagline: 'スキャンするだけでログイン。',
    start: 'はじめる',
    scan: {
      title: 'スキャンでログイン',
      message: 'ログイン画面のQRコードを読み取り、サイトを確認して「送信」をタップします。',
    },
    vault: {
      title: 'データはこの端末の中だけ',
      message: 'パスワードとワンタイムコードは暗号化され、オフラインでも使えます。',
    },
    backup: {
      title: '紛失に備えてバックアップ',
      message: '保管庫はこの端末でしか開けません。バックアップを別の場所に保管してください。',
    },
    biometrics: {
      title: '指紋でロック解除しますか？',
      message:
        'この端末に登録済みの指紋や顔を使います。PINもいつでも使えるので、忘れないようにしてください。',
      failed: '指紋でのロック解除はオフです。「設定」でオンにできます。',
    },
  },
  pin: {
    choose: {
      title: 'PINを設定',
      message: '{{min}}〜{{max}}桁の数字を入力してください。忘れても再設定はできません。',
    },
    repeat: { title: 'PINを再入力', message: '同じ数字をもう一度入力してください。' },
    digitCount_other: '{{count}}桁入力済み',
    confirmIdentity: '本人確認',
    erase: '最後の数字を削除',
    useBiometrics: '指紋を使う',
    lockedOut: 'PINの間違いが続きました。{{time}}後にもう一度お試しください。',
  },
  lock: {
    title: 'PINを入力',
    message: 'Scanlatchはロックされています。',
    unlock: 'ロック解除',
    biometricPrompt: 'Scanlatchのロックを解除',
    enablePrompt: '指紋でのロック解除をオンにする',
  },
  pinPractice: {
    reminder: 'PINを覚えていますか？',
    title: 'PINの練習',
    message: '指紋が使えなくなったときに必要です。',
    start: '練習する',
    done: '正解です。',
    forgotten: {
      action: '忘れました',
      title: '今すぐバックアップしてください',
      message:
        '今なら指紋でバックアップを作れます。安全な場所に保管したらアプリをロックし、「PINをお忘れですか？」から新しいPINでやり直して、インポートしてください。',
    },
  },
  forgotPin: {
    title: 'PINをお忘れですか？',
    message:
      'PINはこの端末の外に出ないため、誰も再設定できません。保管庫を消去して新しいPINを設定すると、バックアップをインポートできます。',
    biometricHint:
      '指紋はまだ使えます。消去する前に指紋でロックを解除し、「設定」からバックアップをエクスポートしてください。',
    erase: '消去してやり直す',
  },
  erase: {
    title: 'この端末の保管庫を消去しますか？',
    message:
      'すべてのパスワードと2段階認証キーが完全に削除され、バックアップからしか戻せません。このあと新しいPINを設定し、バックアップをインポートできます。',
    confirm: 'すべて消去',
    devicePrompt: 'Scanlatchの保管庫を消去',
  },
  recovery: {
    keyMissing: {
      title: '保管庫の鍵が見つかりません',
      message:
        '暗号化されたアカウントはありますが、開くための鍵がありません。アプリのデータを別の端末に移すと起こります。何も消去されていません。Scanlatchのバックアップから復元できます。',
    },
    unavailable: {
      title: '保管庫を読み込めません',
      message:
        '端末のストレージが応答しません。何も消去されていません。端末を再起動して、もう一度お試しください。',
    },
    unchanged: 'まだ保管庫を開けません。',
    useBiometrics: '指紋で復旧',
    restore: 'バックアップからやり直す',
  },
  damage: {
    title: '保管庫の一部を読み込めません',
    restore: 'バックアップをインポート',
    pagesLost_other:
      '{{count}}件のアカウントが破損しているため、そのまま残しています。ほかは通常どおり使えます。元に戻すにはバックアップをインポートしてください。',
    uncountedPagesLost:
      '一部のアカウントが破損している可能性があるため、そのまま残しています。ほかは通常どおり使えます。元に戻すにはバックアップをインポートしてください。',
    rootLost:
      '保管庫の索引が破損していたため、履歴なしでアカウントを復旧しました。バックアップと照らし合わせてください。',
    storageUnavailable:
      '端末のストレージが応答しないため、一部のアカウントが表示されない可能性があり、変更も保存できません。アプリを再起動してください。',
    newerFormat:
      'この保管庫は新しいバージョンのScanlatchで保存されています。開くにはアプリを更新してください。',
  },
};
