// Korean text of Settings and the screens that it leads to.
export default {
  settings: {
    title: '설정',
    sections: { vault: '보관함', security: '보안', display: '화면', information: '정보' },
    biometrics: {
      title: '지문 잠금 해제',
      turnOn: '지문 잠금 해제를 켜려면 PIN을 입력하세요.',
      turnOff: '지문 잠금 해제를 끄려면 PIN을 입력하세요.',
    },
    allowHttp: { title: 'HTTP 사이트 허용', note: '암호화되지 않습니다. 보낼 때마다 경고합니다.' },
    autoLockMinutes: {
      title: '자동 잠금',
      note: 'Scanlatch를 벗어난 뒤 잠길 때까지의 시간입니다.',
      immediately: '즉시',
      after_other: '{{count}}분 후',
    },
    clipboardClearSec: {
      title: '클립보드 지우기',
      note: '복사한 인증 정보가 클립보드에 남는 시간입니다. iPhone에서는 Scanlatch를 벗어난 뒤 늦어도 25초 안에 지워집니다.',
      after_other: '{{count}}초 후',
    },
    appearance: {
      title: '화면 모드',
      note: '‘시스템’은 휴대폰의 라이트·다크 모드 설정을 따릅니다.',
      system: '시스템',
      light: '라이트',
      dark: '다크',
    },
    language: {
      title: '언어',
      note: '휴대폰의 권한 요청은 휴대폰 언어로 표시됩니다.',
      system: '휴대폰과 동일',
    },
    sortOrder: {
      title: '계정 정렬',
      note: '즐겨찾기는 항상 맨 위에 표시됩니다.',
      name: '이름순',
      lastUsed: '최근 사용순',
    },
  },
  changePin: {
    title: 'PIN 변경',
    current: { title: '현재 PIN 입력', message: '확인 후 새 PIN을 만들 수 있습니다.' },
    done: 'PIN을 변경했습니다.',
  },
  vaultCheck: {
    title: '보관함 점검',
    offline: '이 휴대폰에서 점검했으며 아무것도 전송하지 않았습니다.',
    allGood: '비밀번호에 문제가 없습니다',
    attention_other: '확인이 필요한 계정 {{count, number}}개',
    pending: {
      title: '대기 중인 가입({{total, number}})',
      message: '사이트에서 아직 확인하지 않았습니다. 계정을 열어 다시 보내세요.',
    },
    reused: {
      title: '재사용된 비밀번호({{total, number}})',
      message:
        '하나만 유출돼도 모두 위험합니다. 사이트마다 새 비밀번호를 설정하고 여기에 저장하세요.',
    },
    short: {
      title: '짧은 비밀번호({{total, number}})',
      message: '{{limit}}자 미만입니다. 사이트에서 더 긴 비밀번호를 설정하고 여기에 저장하세요.',
    },
  },
  integration: {
    title: '연동 정보',
    intro:
      '사이트 운영자를 위한 안내입니다. 로그인 화면에 QR 코드를 표시하고, 휴대폰이 보낸 JSON POST 요청 하나를 받아, 해당 세션 ID가 표시된 브라우저를 로그인시키세요.',
    codes: {
      title: 'QR 코드',
      note: '모든 값은 퍼센트 인코딩하고 공백은 %20으로 쓰세요. 코드는 최대 2,048자입니다. url은 계정이 저장된 호스트와 정확히 같은 호스트여야 합니다. sid는 무작위이고 수명이 짧으며 한 번만 쓸 수 있어야 합니다. 가입의 need 값은 password, otp, both 중 하나입니다. 선택 사항인 title은 표시 이름을 제안합니다.',
    },
    requests: {
      title: '휴대폰이 보내는 요청',
      note: '쿠키 없이 application/json 형식으로 url에 POST합니다. otp는 계정에 2단계 인증 키가 있을 때, otpSecret은 가입하면서 키를 만들었을 때 전송됩니다. 가입 요청은 다시 올 수 있으므로 반복되어도 문제가 없어야 합니다.',
    },
    replies: {
      title: '사이트가 보낼 응답',
      note: '15초 안에 64KB 이하로 응답하세요. message는 최대 300자의 일반 텍스트로 표시되며, confirm 코드는 사용자가 브라우저에 입력합니다. 5xx 상태에서는 재시도할 수 있습니다. 리디렉션은 따르지 않으며 그 밖의 응답은 거부로 처리됩니다.',
    },
    formats: {
      signInCode: '로그인 코드',
      registrationCode: '가입 코드',
      accountCode: '계정 코드',
      otpCode: '2단계 인증 설정 코드',
      signInRequest: '로그인 요청',
      registrationRequest: '가입 요청',
      successReply: '성공, 상태 200',
      confirmReply: '입력할 코드가 있는 성공(선택 사항)',
      refusalReply: '거부, 상태 4xx',
    },
  },
  about: {
    title: '앱 정보',
    version: '버전 {{version}}',
    licences: '오픈소스 라이선스',
    privacy: {
      title: '개인정보 보호',
      message:
        'Scanlatch에는 서버도, 회원 가입도, 사용 분석도 없습니다. 보관함은 이 휴대폰에서 암호화됩니다. ‘보내기’를 누를 때만, 직접 확인한 사이트로 로그인 또는 가입 요청만 보냅니다. 카메라 영상은 저장하지 않습니다.',
    },
  },
};
