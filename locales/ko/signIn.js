// Korean text of the Scanner, Sign-in confirm, the Offline panel and Register.
export default {
  scanner: {
    title: '스캐너',
    close: '스캐너 닫기',
    hint: '카메라로 QR 코드를 비추세요',
    keyHint: '카메라로 2단계 인증 설정 코드를 비추세요',
    torchOn: '손전등 켜기',
    torchOff: '손전등 끄기',
    photo: '사진에서 읽기',
    paste: '코드 붙여넣기',
    openSettings: '설정 열기',
    denied: {
      title: '카메라 권한이 꺼져 있습니다',
      message:
        'QR 코드를 읽으려면 카메라가 필요합니다. Scanlatch는 아무것도 녹화하지 않습니다. 휴대폰 설정에서 허용해 주세요.',
    },
    failed: {
      title: '카메라를 시작하지 못했습니다',
      message: '다른 앱에서 사용 중일 수 있습니다. 그 앱을 닫고 스캐너를 다시 여세요.',
    },
  },
  target: {
    https: 'HTTPS',
    http: 'HTTP',
    httpRefused: '암호화되지 않은 사이트입니다',
    destination: '이 주소로만 전송: {{url}}',
    source: {
      link: '카메라가 아닌 링크로 받은 코드입니다. 링크는 누구나 보낼 수 있습니다.',
      photo: '카메라가 아닌 사진에서 읽은 코드입니다. 사진은 누구나 보낼 수 있습니다.',
      paste: '카메라로 읽지 않고 붙여넣은 코드입니다. 텍스트는 누구나 보낼 수 있습니다.',
    },
    sourceDialog: {
      title: '직접 시작한 요청인가요?',
      message:
        '다른 사람이 보낸 코드라면, 계속할 경우 그 사람이 내 {{host}} 계정에 들어갈 수 있습니다.',
      confirm: '네, 직접 시작했습니다',
    },
    httpDialog: {
      title: '암호화 없이 보낼까요?',
      message:
        '{{host}} 사이트는 HTTP를 사용하므로 같은 네트워크의 누구나 비밀번호를 볼 수 있습니다.',
      confirm: '그래도 보내기',
    },
  },
  signIn: {
    title: '로그인',
    question: '이 사이트의 로그인 페이지를 직접 여셨나요? 아니라면 취소하세요.',
    signInAs: '로그인할 계정',
    lastUsed: '마지막 사용: {{time}}',
    neverUsed: '여기서 사용한 적 없음',
    noAccount: '이 호스트에 저장된 계정이 없습니다.',
    addAccount: '이 호스트의 계정 추가',
    lookalike: {
      title: '{{savedHost}} 사이트가 아닙니다',
      message:
        '내 계정은 {{savedHost}}에 있습니다. 이 주소는 비슷해 보일 뿐이며 비밀번호를 훔치려는 속임수일 수 있습니다.',
    },
    endpoint: {
      path: '다른 페이지로 연결되는 코드입니다',
      port: '다른 포트로 연결되는 코드입니다',
      downgrade: 'HTTPS 대신 HTTP를 쓰는 코드입니다',
      message: '이전에는 {{previous}}에서 로그인했습니다. 예상한 변경일 때만 보내세요.',
    },
    success: {
      title: '로그인 완료',
      message: '{{host}} 페이지로 돌아가세요. 자동으로 이어집니다.',
    },
    confirmCode: {
      title: '한 단계 남았습니다',
      message: '직접 연 {{host}} 페이지에 이 코드를 입력하세요.',
      warning:
        '이 코드를 누구에게도 알려 주지 마세요. 코드를 묻는 사람은 내 계정으로 로그인하려는 것입니다.',
    },
    failure: '로그인 실패',
    scanAgain: '다시 스캔',
    notLogged: '이번 시도를 기록에 남기지 못했습니다. 휴대폰 저장 공간이 부족할 수 있습니다.',
  },
  outcome: {
    siteSays: '{{host}}의 메시지',
    clockSkew_other:
      '휴대폰 시계가 사이트와 {{count, number}}초 차이 나서 일회용 코드가 거부된 것 같습니다. 날짜와 시간을 자동으로 설정하세요.',
    reasons: {
      siteRefused: '사이트가 요청을 거부했습니다.',
      redirect: '사이트가 내 정보를 다른 주소로 넘기려고 해서 중단했습니다.',
      unexpectedReply: 'Scanlatch가 이해할 수 없는 응답을 받았습니다.',
      replyTooLarge: '사이트의 응답이 64KB를 넘어 읽기를 중단했습니다.',
      serverError: '사이트에 문제가 생겼습니다(오류 {{status}}). 잠시 후 다시 시도하세요.',
      timeout: '사이트가 15초 안에 응답하지 않았습니다.',
      unreachable: '사이트에 연결할 수 없습니다.',
      offline: '휴대폰이 오프라인이어서 아무것도 보내지 않았습니다.',
    },
  },
  register: {
    title: '가입',
    question: '이 사이트에 계정을 만들까요? 페이지를 직접 열었을 때만 계속하세요.',
    displayName: '표시 이름',
    optional: '이 사이트에서는 요구하지 않습니다.',
    add: { password: '비밀번호 추가', otp: '2단계 인증 키 추가' },
    generate: { password: '비밀번호 다시 생성', otp: '키 다시 생성' },
    alreadySaved:
      '이 사이트에 같은 아이디의 계정이 이미 있습니다. 기존 계정은 그대로 두고 하나 더 추가합니다.',
    reusesSecrets: '저장해 둔 인증 정보로 대기 중인 가입을 마칩니다.',
    success: {
      title: '계정을 만들었습니다',
      message: '보관함에 저장했습니다. {{host}}에서 로그인 코드를 스캔해 사용하세요.',
    },
    pending: {
      title: '대기 중으로 저장했습니다',
      message:
        '{{host}}에서 아직 계정을 확인하지 않았습니다. 인증 정보는 보관함에 안전하게 있습니다.',
    },
    unconfirmed: '사이트에서 아직 이 계정을 확인하지 않았습니다.',
    resendHint: '‘다시 보내기’는 같은 인증 정보를 쓰므로 안심하고 시도해도 됩니다.',
    mayExist:
      '계정이 이미 만들어졌을 수 있으니 먼저 로그인해 보세요. 안 되면 새 가입 코드를 스캔하세요. 같은 인증 정보가 사용됩니다.',
    refusedHint: '이미 사용 중인 아이디라면 다른 아이디를 입력하세요. 같은 인증 정보가 사용됩니다.',
    changeLogin: '아이디 변경',
    resend: '다시 보내기',
    scanFresh: '새 코드 스캔',
    viewAccount: '계정 보기',
  },
  offline: {
    title: '오프라인 로그인',
    typeOnlyAt: '{{host}}에만 입력하세요. 먼저 브라우저의 주소를 확인하세요.',
    holdHint: '눈 아이콘을 누르고 있으면 비밀번호가 보입니다.',
    tryAnyway: '그래도 시도',
  },
};
