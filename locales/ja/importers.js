// Japanese wording of the errors in imported files, and of how to export from each app.
export default {
  errors: {
    fileTooLarge: 'ファイルが{{megabytes}} MBを超えています。分割してエクスポートしてください。',
    tooManyEntries: 'ファイルの項目数が、保管庫の上限の{{limit, number}}件を超えています。',
    emptyFile:
      'ファイルにアカウントがありません。エクスポートし直すか、別のファイルを選んでください。',
    unknownFile:
      'Scanlatchが対応していない形式です。自作の表の場合は、1行目をTitle、URL、Username、Passwordなどの列名にして、CSVで保存してください。',
    notUtf8:
      'UTF-8のテキストではないため、パスワードが文字化けするおそれがあります。「CSV UTF-8」で保存するか、エクスポートし直してください。',
    archiveFile:
      'zipファイルか表計算のブックです。CSVで保存し直すか、展開して中のCSVまたはJSONファイルを選んでください。',
    keePassFile:
      'KeePassのデータベースです。KeePassかKeePassXCで開き、CSVでエクスポートしてください。',
    imageFile:
      '画像ファイルです。画像内のQRコードを読み取るには、スキャナーの写真ボタンを使ってください。',
    csvExportNeeded: 'この形式の{{app}}のファイルは開けません。CSVでエクスポートしてください。',
    unsupportedEncryption:
      'この{{app}}のファイルの暗号化方式には対応していません。パスワードなしの平文でエクスポートし直してください。',
    bitwardenAccountRestricted:
      '「アカウント制限」のファイルは、ご自身のBitwardenアカウントでしか開けません。「パスワード保護あり」か通常の.jsonでエクスポートし直してください。',
    bitwardenArgon2:
      'Argon2で保護されたBitwardenのファイルは開けません。通常の.jsonでエクスポートし直してください。',
    scryptTooLarge:
      'このファイルの復号には{{megabytes}} MBを超えるメモリが必要です。暗号化せずにエクスポートし直してください。',
    csvQuoteError:
      '{{line}}行目に対になっていない引用符があります。値全体を二重引用符で囲み、中の引用符は2つ重ねてください。',
    damagedTransferCode:
      'Google 認証システムのコードが途中で切れているか破損しています。もう一度スキャンまたはコピーしてください。',
    csvRowMismatch:
      '{{line}}行目の列が見出しと一致しません。カンマやセミコロンを含む値は二重引用符で囲んでください。',
    csvRowAboveHeader: '{{line}}行目が列名の行より上にあります。その下に移動してください。',
    unreadableLine: '{{line}}行目は2段階認証のリンクではありません。',
    unreadableEntry: 'この項目は破損しているか、Scanlatchが対応していない形式です。',
    emptyEntry: 'この項目は空です。',
    folderEntry: 'アカウントではなくフォルダです。中のアカウントのグループとして引き継がれます。',
    trashedEntry:
      'ゴミ箱にあった項目です。インポートするには、復元してからエクスポートし直してください。',
    passkeyLeftOut: 'Scanlatchにパスキーは保存できません。それ以外の情報はインポートされます。',
    missingTransferPart:
      '全{{total}}個のうち{{part}}個目のコードがありません。その中のアカウントもインポートするには、スキャンしてください。',
    otpKeptInNotes:
      'この2段階認証キーではコードを作れないため、メモに保存します。元のアプリにも残してください。',
  },
  importSources: {
    googleAuthenticator:
      'メニューで「アカウントを移行」→「アカウントのエクスポート」を選びます。各コードをScanlatchでスキャンするか（順不同）、スキャナーでコードの写真を選びます。',
    twoFas: '設定で「2FASバックアップ」→「エクスポート」を選びます。パスワードの有無は問いません。',
    aegis:
      '設定で「インポートとエクスポート」→「エクスポート」を選び、Aegis（.JSON）形式にします。暗号化の有無は問いません。',
    andOtp: 'メニューで「バックアップ」を選び、平文のバックアップを作成します。',
    bitwardenAuthenticator: '設定で「エクスポート」を選び、.jsonか.csvにします。',
    enteAuth: 'メニューで「データ」→「コードをエクスポート」→「プレーンテキスト」を選びます。',
    freeOtpPlus: 'メニューで「エクスポート」を選び、JSONかKey URI形式にします。',
    lastPassAuthenticator: '設定で「Transfer accounts」→「Export accounts to file」を選びます。',
    protonAuthenticator: '設定で「エクスポート」を選び、パスワードなしで保存します。',
    stratum: 'メニューで「バックアップ」を選び、パスワードなしでファイルに保存します。',
    uriList:
      '多くのアプリは、1行に1つのotpauth://リンクを並べたテキストファイルをエクスポートできます。そのファイルを選ぶか、内容をスキャナーに貼り付けます。',
    onePassword: 'デスクトップアプリで「ファイル」→「エクスポート」を選び、CSV形式にします。',
    applePasswords:
      'Macの「パスワード」で「ファイル」→「すべてのパスワードを書き出す」を選びます。iPhoneではSafariの設定から書き出し、展開してパスワードのCSVファイルを選びます。',
    bitwarden:
      '「保管庫のエクスポート」で.jsonか.csvを選びます。暗号化する場合は「アカウント制限」ではなく「パスワード保護あり」にします。',
    chrome: 'Google パスワード マネージャーで設定を開き、「パスワードのエクスポート」を選びます。',
    dashlane:
      '設定で「データをエクスポート」を選び、CSVにします。展開してcredentials.csvを選びます。',
    firefox:
      'パソコンで「パスワード」を開き、⋯メニューから「パスワードをエクスポート」を選びます。',
    keePass: '「ファイル」→「エクスポート」でKeePass CSV (1.x)を選びます。',
    keePassXc: '「データベース」→「エクスポート」→「CSVファイル」を選びます。',
    lastPass: 'パソコンで保管庫を開き、「Advanced Options」→「Export」を選びます。',
    nordPass: '設定で「Export items」を選びます。',
    protonPass: 'パソコンで設定を開き、「エクスポート」でCSV形式を選びます。',
    spreadsheet:
      '列名をTitle、URL、Username、Password、Notesなどにして、「CSV UTF-8」で保存します。それ以外の列はメモに入ります。',
  },
};
