// Korean wording of the errors in imported files, and of how to export from each app.
export default {
  errors: {
    fileTooLarge: '파일이 {{megabytes}}MB보다 큽니다. 여러 개로 나누어 내보내세요.',
    tooManyEntries: '파일의 항목 수가 보관함 한도인 {{limit, number}}개를 넘습니다.',
    emptyFile: '파일에 계정이 없습니다. 다시 내보내거나 다른 파일을 선택하세요.',
    unknownFile:
      'Scanlatch가 지원하지 않는 파일입니다. 직접 만든 스프레드시트라면 첫 행에 Title, URL, Username, Password 같은 열 이름을 넣고 CSV로 저장하세요.',
    notUtf8:
      'UTF-8 텍스트가 아니어서 비밀번호가 깨질 수 있습니다. ‘CSV UTF-8’로 저장하거나 다시 내보내세요.',
    archiveFile:
      'zip 파일이거나 스프레드시트 통합 문서입니다. CSV로 내보내거나 저장하세요. 또는 압축을 풀고 안의 CSV나 JSON 파일을 선택하세요.',
    keePassFile: 'KeePass 데이터베이스입니다. KeePass나 KeePassXC에서 열어 CSV로 내보내세요.',
    imageFile: '사진 파일입니다. 사진 속 QR 코드를 읽으려면 스캐너의 사진 버튼을 사용하세요.',
    csvExportNeeded: '이 형식의 {{app}} 파일은 열 수 없습니다. CSV로 내보내세요.',
    unsupportedEncryption:
      '이 {{app}} 파일은 지원하지 않는 방식으로 암호화되어 있습니다. 비밀번호 없이 일반 텍스트로 다시 내보내세요.',
    bitwardenAccountRestricted:
      '‘계정 제한됨’ 파일은 본인의 Bitwarden 계정에서만 열 수 있습니다. ‘비밀번호로 보호됨’ 또는 일반 .json으로 다시 내보내세요.',
    bitwardenArgon2:
      'Argon2로 보호된 Bitwarden 파일은 열 수 없습니다. 일반 .json으로 다시 내보내세요.',
    scryptTooLarge:
      '이 파일의 암호를 풀려면 {{megabytes}}MB가 넘는 메모리가 필요합니다. 암호화 없이 다시 내보내세요.',
    csvQuoteError:
      '{{line}}행에 짝이 맞지 않는 큰따옴표가 있습니다. 값 전체를 큰따옴표로 감싸고 안쪽의 큰따옴표는 두 번 쓰세요.',
    damagedTransferCode: 'Google OTP 코드가 잘렸거나 손상되었습니다. 다시 스캔하거나 복사하세요.',
    csvRowMismatch:
      '{{line}}행의 열이 머리글과 맞지 않습니다. 쉼표나 세미콜론이 든 값은 큰따옴표로 감싸세요.',
    csvRowAboveHeader: '{{line}}행이 열 이름 행보다 위에 있습니다. 그 아래로 옮기세요.',
    unreadableLine: '{{line}}행은 2단계 인증 링크가 아닙니다.',
    unreadableEntry: '손상되었거나 Scanlatch가 지원하지 않는 형식의 항목입니다.',
    emptyEntry: '비어 있는 항목입니다.',
    folderEntry: '계정이 아닌 폴더입니다. 안에 있던 계정의 그룹으로 유지됩니다.',
    trashedEntry: '휴지통에 있던 항목입니다. 가져오려면 복원한 뒤 다시 내보내세요.',
    passkeyLeftOut: 'Scanlatch에는 패스키를 저장할 수 없습니다. 계정의 나머지 정보는 가져옵니다.',
    missingTransferPart:
      '코드 {{total}}개 중 {{part}}번이 빠졌습니다. 그 안의 계정도 가져오려면 마저 스캔하세요.',
    otpKeptInNotes:
      '이 2단계 인증 키로는 코드를 만들 수 없어 메모에 저장했습니다. 기존 앱에 남겨 두세요.',
  },
  importSources: {
    googleAuthenticator:
      '메뉴에서 ‘계정 이전’ > ‘계정 내보내기’를 선택하세요. Scanlatch로 코드를 순서에 상관없이 모두 스캔하거나, 스캐너에서 코드 사진을 선택하세요.',
    twoFas: '설정에서 ‘2FAS 백업’ > ‘내보내기’를 선택하세요. 비밀번호는 있어도 없어도 됩니다.',
    aegis:
      '설정에서 ‘가져오기 및 내보내기’ > ‘내보내기’를 선택하고 Aegis(.JSON) 형식을 고르세요. 암호화 여부는 상관없습니다.',
    andOtp: '메뉴에서 ‘백업’을 선택하고 일반 텍스트 백업을 만드세요.',
    bitwardenAuthenticator: '설정에서 ‘내보내기’를 선택하고 .json 또는 .csv를 고르세요.',
    enteAuth: '메뉴에서 ‘데이터’ > ‘코드 내보내기’ > ‘평문’을 선택하세요.',
    freeOtpPlus: '메뉴에서 ‘내보내기’를 선택하고 JSON 또는 Key URI 형식을 고르세요.',
    lastPassAuthenticator: '설정에서 ‘Transfer accounts’ > ‘Export accounts to file’을 선택하세요.',
    protonAuthenticator: '설정에서 ‘내보내기’를 선택하고 비밀번호 없이 저장하세요.',
    stratum: '메뉴에서 ‘백업’을 선택하고 비밀번호 없이 파일로 저장하세요.',
    uriList:
      '많은 앱이 한 줄에 otpauth:// 링크가 하나씩 든 텍스트 파일을 내보냅니다. 그 파일을 선택하거나 내용을 스캐너에 붙여넣으세요.',
    onePassword: '데스크톱 앱에서 ‘파일’ > ‘내보내기’를 선택하고 CSV 형식을 고르세요.',
    applePasswords:
      'Mac의 암호 앱에서 ‘파일’ > ‘모든 암호 내보내기’를 선택하세요. iPhone에서는 Safari 설정에서 내보낸 뒤 압축을 풀고 암호 CSV 파일을 선택하세요.',
    bitwarden:
      '‘보관함 내보내기’에서 .json 또는 .csv를 고르세요. 암호화할 때는 ‘계정 제한됨’이 아닌 ‘비밀번호로 보호됨’을 선택해야 합니다.',
    chrome: 'Google 비밀번호 관리자에서 설정을 열고 ‘비밀번호 내보내기’를 선택하세요.',
    dashlane:
      '설정에서 ‘데이터 내보내기’를 선택하고 CSV를 고르세요. 압축을 풀고 credentials.csv를 선택하세요.',
    firefox: '컴퓨터에서 ‘비밀번호’를 열고 ⋯ 메뉴에서 ‘비밀번호 내보내기’를 선택하세요.',
    keePass: '‘파일’ > ‘내보내기’에서 KeePass CSV (1.x) 형식을 고르세요.',
    keePassXc: '‘데이터베이스’ > ‘내보내기’ > ‘CSV 파일’을 선택하세요.',
    lastPass: '컴퓨터에서 보관함을 열고 ‘Advanced Options’ > ‘Export’를 선택하세요.',
    nordPass: '설정에서 ‘Export items’를 선택하세요.',
    protonPass: '컴퓨터에서 설정을 열고 ‘내보내기’에서 CSV 형식을 고르세요.',
    spreadsheet:
      '열 이름을 Title, URL, Username, Password, Notes 등으로 정하고 ‘CSV UTF-8’로 저장하세요. 그 밖의 열은 메모에 들어갑니다.',
  },
};
