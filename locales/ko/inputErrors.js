// Korean wording of the errors in scanned codes, OTP keys and the account form.
export default {
  unknownCode: '로그인, 계정 또는 2단계 인증 코드가 아닙니다. 다른 코드를 사용해 보세요.',
  codeTooLong: '로그인 코드로 보기에는 내용이 너무 깁니다. 다른 코드를 사용해 보세요.',
  incompleteCode: '코드에 일부 정보가 빠져 있습니다. 사이트에서 새 코드를 받으세요.',
  malformedCode: '코드에 잘못 인코딩된 문자가 있습니다. 사이트에서 새 코드를 받으세요.',
  ambiguousCode:
    '같은 항목이 두 번 들어 있어 신뢰할 수 없는 코드입니다. 사이트에서 새 코드를 받으세요.',
  invalidCodeUrl: '코드의 주소가 잘못되었거나 위장되어 있습니다. 사이트에서 새 코드를 받으세요.',
  unsupportedNeed:
    '이 사이트는 비밀번호나 2단계 인증 키 외의 정보를 요구합니다. 사이트에서 직접 가입하세요.',
  missingOtpSecret: '2단계 인증 키가 없습니다. 사이트에서 다시 받으세요.',
  invalidOtpSecret:
    '2단계 인증 키에는 영문 A~Z와 숫자 2~7만 쓰입니다. 사이트의 키와 비교해 보세요.',
  otpSecretTooShort: '2단계 인증 키는 {{limit}}자 이상입니다. 빠진 부분이 없는지 확인하세요.',
  unsupportedOtpType:
    '지원하지 않는 2단계 인증 유형입니다. 시간 기반이나 카운터 기반을 선택하세요.',
  unsupportedOtpAlgorithm: '지원하지 않는 알고리즘입니다. SHA1, SHA256, SHA512 중에서 선택하세요.',
  invalidOtpDigits: '지원하지 않는 코드 길이입니다. 6자리나 8자리를 선택하세요.',
  invalidOtpPeriod: '주기는 하루 이내의 초 단위 정수여야 합니다. 대부분의 사이트는 30을 씁니다.',
  invalidOtpCounter: '카운터는 0 이상의 정수여야 합니다. 새 키는 0에서 시작합니다.',
  hostRequired: '사이트 주소를 입력하세요(예: example.com).',
  invalidHost: '웹사이트 주소가 아닙니다. example.com 형식으로 입력하세요.',
  invalidOtherHost: '웹사이트 주소를 한 줄에 하나씩 입력하세요(예: login.example.com).',
  loginRequired: '로그인할 때 쓰는 아이디나 이메일을 입력하세요.',
  passwordRequired: '비밀번호를 입력하거나 2단계 인증 키를 추가하세요.',
  valueTooLong: '너무 깁니다. {{limit}}자 이내로 줄이세요.',
  notesTooLong: '메모가 너무 깁니다. {{limit}}자 이내로 줄이세요.',
};
