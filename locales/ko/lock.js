// Korean text of Setup, Lock and the recovery screens.
export default {
  setup: {
    tagline: '스캔 한 번으로 로그인하세요.',
    start: '시작하기',
    scan: {
      title: '스캔으로 로그인',
      message: '로그인 화면의 QR 코드를 비추고, 사이트를 확인한 뒤 ‘보내기’를 누르세요.',
    },
    vault: {
      title: '모든 정보는 이 휴대폰에만',
      message: '비밀번호와 일회용 코드는 암호화되며 오프라인에서도 쓸 수 있습니다.',
    },
    backup: {
      title: '분실 시 복구는 백업으로만',
      message: '보관함은 이 휴대폰에서만 열립니다. 백업을 내보내 다른 곳에 보관하세요.',
    },
    biometrics: {
      title: '지문으로 잠금을 해제할까요?',
      message:
        '휴대폰에 등록된 지문이나 얼굴을 사용합니다. PIN도 언제든 쓸 수 있으니 꼭 기억해 두세요.',
      failed: '지문 잠금 해제가 꺼져 있습니다. 설정에서 켤 수 있습니다.',
    },
  },
  pin: {
    choose: {
      title: 'PIN 만들기',
      message: '숫자 {{min}}~{{max}}자리를 입력하세요. 잊으면 누구도 재설정해 줄 수 없습니다.',
    },
    repeat: { title: 'PIN 다시 입력', message: '같은 숫자를 한 번 더 입력하세요.' },
    digitCount_other: '{{count}}자리 입력됨',
    confirmIdentity: '본인 확인',
    erase: '마지막 숫자 지우기',
    useBiometrics: '지문 사용',
    lockedOut: 'PIN을 너무 많이 틀렸습니다. {{time}} 후에 다시 시도하세요.',
  },
  lock: {
    title: 'PIN 입력',
    message: 'Scanlatch가 잠겨 있습니다.',
    unlock: '잠금 해제',
    biometricPrompt: 'Scanlatch 잠금 해제',
    enablePrompt: '지문 잠금 해제 켜기',
  },
  pinPractice: {
    reminder: 'PIN을 기억하시나요?',
    title: 'PIN 연습',
    message: '지문이 인식되지 않을 때는 PIN이 필요합니다.',
    start: '연습',
    done: '맞습니다.',
    forgotten: {
      action: '기억나지 않아요',
      title: '지금 백업을 내보내세요',
      message:
        '아직 지문으로 백업을 만들 수 있습니다. 백업을 안전하게 보관한 뒤 앱을 잠그고, ‘PIN을 잊으셨나요?’에서 새 PIN으로 다시 시작해 백업을 가져오세요.',
    },
  },
  forgotPin: {
    title: 'PIN을 잊으셨나요?',
    message:
      'PIN은 이 휴대폰 밖으로 나가지 않아 누구도 재설정할 수 없습니다. 보관함을 지우고 새 PIN을 만든 뒤 백업을 가져올 수 있습니다.',
    biometricHint:
      '지문은 아직 쓸 수 있습니다. 지우기 전에 지문으로 잠금을 해제하고 설정에서 백업을 내보내세요.',
    erase: '지우고 다시 시작',
  },
  erase: {
    title: '이 휴대폰의 보관함을 지울까요?',
    message:
      '모든 비밀번호와 2단계 인증 키가 영구 삭제되며 백업으로만 되살릴 수 있습니다. 이어서 새 PIN을 만들고 백업을 가져올 수 있습니다.',
    confirm: '모두 지우기',
    devicePrompt: 'Scanlatch 보관함 지우기',
  },
  recovery: {
    keyMissing: {
      title: '보관함의 키가 없습니다',
      message:
        '암호화된 계정은 있지만 이를 열 키가 없습니다. 앱 데이터를 다른 휴대폰으로 옮기면 생기는 일입니다. 지워진 것은 없으며, Scanlatch 백업으로 계정을 되살릴 수 있습니다.',
    },
    unavailable: {
      title: '지금은 보관함을 읽을 수 없습니다',
      message:
        '휴대폰 저장소가 응답하지 않습니다. 지워진 것은 없습니다. 휴대폰을 재시작한 뒤 다시 시도하세요.',
    },
    unchanged: '아직 보관함을 열 수 없습니다.',
    useBiometrics: '지문으로 복구',
    restore: '백업으로 다시 시작',
  },
  damage: {
    title: '보관함 일부를 읽을 수 없습니다',
    restore: '백업 가져오기',
    pagesLost_other:
      '계정 {{count}}개가 손상되어 그대로 두었습니다. 나머지는 평소처럼 쓸 수 있습니다. 되살리려면 백업을 가져오세요.',
    uncountedPagesLost:
      '일부 계정이 손상되었을 수 있어 그대로 두었습니다. 나머지는 평소처럼 쓸 수 있습니다. 되살리려면 백업을 가져오세요.',
    rootLost: '보관함 색인이 손상되어 기록 없이 계정만 복구했습니다. 백업과 비교해 확인하세요.',
    storageUnavailable:
      '휴대폰 저장소가 응답하지 않아 일부 계정이 보이지 않을 수 있고 변경 사항도 저장할 수 없습니다. 앱을 다시 시작하세요.',
    newerFormat: '더 최신 버전의 Scanlatch에서 저장한 보관함입니다. 열려면 앱을 업데이트하세요.',
  },
};
