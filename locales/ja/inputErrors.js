// Japanese wording of the errors in scanned codes, OTP keys and the account form.
export default {
  unknownCode:
    'ログイン、アカウント、2段階認証のいずれのコードでもありません。別のコードをお試しください。',
  codeTooLong: 'ログインコードとしては長すぎます。別のコードをお試しください。',
  incompleteCode: 'コードの情報が不足しています。サイトで新しいコードを表示してください。',
  malformedCode:
    '正しくエンコードされていない文字があります。サイトで新しいコードを表示してください。',
  ambiguousCode:
    '同じ項目が2回含まれているため、信頼できません。サイトで新しいコードを表示してください。',
  invalidCodeUrl:
    'コード内のアドレスが不正か、偽装されています。サイトで新しいコードを表示してください。',
  unsupportedNeed:
    'このサイトはパスワードと2段階認証キー以外の情報を求めています。サイトで直接登録してください。',
  missingOtpSecret: '2段階認証キーがありません。サイトでもう一度取得してください。',
  invalidOtpSecret:
    '2段階認証キーに使えるのは英字A〜Zと数字2〜7だけです。サイトの表示と照らし合わせてください。',
  otpSecretTooShort: '2段階認証キーは{{limit}}文字以上です。欠けていないか確認してください。',
  unsupportedOtpType:
    'この種類の2段階認証には対応していません。「時間ベース」か「カウンター」を選んでください。',
  unsupportedOtpAlgorithm:
    'このアルゴリズムには対応していません。SHA1、SHA256、SHA512から選んでください。',
  invalidOtpDigits: 'この桁数には対応していません。6桁か8桁を選んでください。',
  invalidOtpPeriod: '更新間隔は1日以内の秒数を整数で入力してください。多くのサイトでは30です。',
  invalidOtpCounter: 'カウンターは0以上の整数にしてください。新しいキーは0から始まります。',
  hostRequired: 'サイトのアドレスを入力してください（例：example.com）。',
  invalidHost: 'サイトのアドレスではありません。example.comのように入力してください。',
  invalidOtherHost: 'サイトのアドレスを1行に1つずつ入力してください（例：login.example.com）。',
  loginRequired: 'ログインに使うユーザー名かメールアドレスを入力してください。',
  passwordRequired: 'パスワードを入力するか、2段階認証キーを追加してください。',
  valueTooLong: '長すぎます。{{limit}}文字以内にしてください。',
  notesTooLong: 'メモが長すぎます。{{limit}}文字以内にしてください。',
};
