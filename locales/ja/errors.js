// Japanese wording of the errors of the vault, the lock and requests.
export default {
  unexpected: '問題が発生しました。もう一度お試しください。',
  saveFailed: '保存できませんでした。端末の空き容量を増やして、もう一度お試しください。',
  storageUnavailable:
    '端末のストレージが応答しません。アプリを再起動して、もう一度お試しください。',
  newerFormat:
    'この保管庫は新しいバージョンのScanlatchで保存されています。変更するにはアプリを更新してください。',
  vaultLocked: '途中で保管庫がロックされました。もう一度お試しください。',
  historyDamaged: '履歴が破損しているため読み込めません。アカウント自体に問題はありません。',
  accountNotFound: 'このアカウントはもう保管庫にありません。',
  cannotCombine: '両方のアカウントにパスワードまたは2段階認証キーがあるため、統合できません。',
  tooManyAccounts:
    '保管庫に保存できるアカウントは{{limit, number}}件までです。不要なものを削除してください。',
  vaultTooLarge:
    '保管庫の容量は{{megabytes}} MBまでです。アカウントを削除するか、長いメモを短くしてください。',
  accountTooLarge:
    '1アカウントの容量は{{megabytes}} MBまでです。「その他のホスト」を減らしてください。',
  fieldTooLong: '「{{field}}」が{{limit, number}}文字を超えています。',
  invalidAccount: '「{{field}}」に保存できない値があります。',
  invalidPin: 'PINは{{min}}〜{{max}}桁の数字です。',
  pinMismatch: 'PINが一致しません。もう一度設定してください。',
  wrongPin_other: 'PINが違います。あと{{count}}回間違えると、しばらく入力できません。',
  lockedOut: 'PINの間違いが続きました。{{seconds}}秒後にもう一度お試しください。',
  keystoreFailed: '端末のセキュアストレージに変更を保存できませんでした。もう一度お試しください。',
  biometricCancelled: '指紋を確認できませんでした。',
  biometricChanged:
    '端末の指紋が変更されたため、指紋でのロック解除をオフにしました。PINを使ってください。',
  biometricUnavailable: '先に端末の設定で指紋か顔を登録してください。',
  ownerNotConfirmed: '端末の画面ロックを確認できなかったため、何も消去していません。',
  httpRefused:
    'HTTPを使っているため、同じネットワーク上の誰かにパスワードを読まれるおそれがあります。「設定」で「HTTPサイトを許可」をオンにしない限り、何も送信しません。',
  httpUnconfirmed: 'HTTPでの送信には毎回確認が必要です。',
  stillSending: 'このコードは別のアカウントで送信中です。少しお待ちください。',
  hostMismatch: '別のホストのアカウントのため、何も送信していません。',
  cancelled: 'キャンセルしました。何も変更されていません。',
  wrongPassphrase: 'パスフレーズが違うか、ファイルが破損しています',
  damagedFile:
    'ファイルが途中で切れているか破損しています。エクスポートし直すか、別のコピーを使ってください。',
  unknownBackupVersion:
    'このバージョンのバックアップには対応していません。Scanlatchを更新してください。',
  tooManyIterations:
    '暗号化の反復回数が{{limit, number}}回を超えており、端末では時間がかかりすぎます。設定を下げてエクスポートしてください。',
  passphraseTooShort: '{{limit}}文字以上にしてください。',
  passphraseMismatch: 'パスフレーズが一致しません。',
  shareFailed:
    'バックアップを書き込めませんでした。端末の空き容量を増やして、もう一度お試しください。',
  notTransferCode: '今回の移行のコードではありません。次の移行コードを表示してください。',
  notOtpCode: '2段階認証の設定コードではありません。別のコードをお試しください。',
  severalCodes: 'コードが複数あります。使うコードだけになるよう写真を切り抜いてください。',
  clipboardEmpty: '貼り付けるものがありません。先にコードのテキストをコピーしてください。',
  noCodeInPhoto_other:
    '{{count}}枚の写真でQRコードが見つかりませんでした。より鮮明な写真をお試しください。',
};
