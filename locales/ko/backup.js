// Korean text of Backup, Export and Import.
export default {
  backup: {
    title: '백업 및 가져오기',
    heading: '다른 곳에 사본을 보관하세요',
    message:
      '보관함은 이 휴대폰에서만 열립니다. 휴대폰을 잃어버리면 백업으로만 되찾을 수 있습니다.',
    reminder: '변경 사항을 백업하세요',
    status: {
      outdated: '백업되지 않은 변경 사항 있음',
      current: '새로 백업할 내용 없음',
      lastExport: '마지막 내보내기: {{time}}',
    },
  },
  export: {
    title: '백업 내보내기',
    identity: '백업에는 보관함의 모든 인증 정보가 담깁니다.',
    intro_other: '계정 {{count, number}}개를 직접 정한 암호 문구로 암호화해 파일 하나에 담습니다.',
    incomplete: '일부가 빠진 백업이 만들어집니다',
    passphraseHint: '{{limit}}자 이상 입력하세요. 서로 관련 없는 단어 몇 개가 좋습니다.',
    warning: '이 암호 문구 없이는 누구도 백업을 열 수 없으니 안전한 곳에 적어 두세요.',
    start: '내보내기',
    encrypting: '백업 암호화 중',
    question: '파일을 보관하셨나요?',
    advice: '컴퓨터나 클라우드 드라이브 등 이 휴대폰이 아닌 곳에 보관하세요.',
    kept: '네, 보관했습니다',
    shareAgain: '다시 공유',
    recorded: '백업을 기록했습니다.',
    empty: { title: '아직 백업할 내용이 없습니다', message: '먼저 계정을 추가한 뒤 다시 오세요.' },
  },
  import: {
    title: '가져오기',
    summary: '백업, 인증 앱, 비밀번호 관리자에서',
    heading: '계정을 옮겨 오세요',
    message:
      'Scanlatch 백업이나 다른 인증 앱 또는 비밀번호 관리자에서 내보낸 파일을 선택하세요. 먼저 미리 보기가 표시됩니다.',
    chooseFile: '파일 선택',
    transfer: {
      title: '계정 이전 코드 스캔',
      message: 'Google OTP에서',
      progress: '{{received}}/{{total}}',
      hint: '다음 코드를 비추세요',
      finish: '여기까지만 가져오기',
    },
    guide: {
      link: '앱별 내보내기 방법',
      title: '내보내기 방법',
      authenticator: '인증 앱',
      passwordManager: '비밀번호 관리자',
    },
    encrypted: {
      title: '암호화된 파일입니다',
      message: '{{source}}에서 내보낼 때 정한 암호 문구를 입력하세요.',
    },
    open: '파일 열기',
    reading: '계정 읽는 중',
    saving: '계정 저장 중',
    counts: '{{added}}, {{duplicates}}',
    newCount_other: '신규 {{count, number}}개',
    duplicateCount_other: '중복 {{count, number}}개',
    skippedCount_other: '제외 {{count, number}}개',
    mode: '가져오기 방식',
    modes: {
      merge: { title: '병합', message: '새 계정을 추가하고 똑같은 계정은 건너뜁니다.' },
      replace: { title: '모두 교체', message: '기존 계정을 모두 삭제하고 가져온 계정만 남깁니다.' },
    },
    sections: {
      skipped: { title: '제외됨', message: '이 항목은 가져오지 않습니다. 기존 앱에 남겨 두세요.' },
      warnings: { title: '코드 없이 가져옴', message: '이 코드는 기존 앱에서 계속 사용하세요.' },
      conflicts: {
        title: '내용이 다른 중복 계정',
        message: '같은 호스트와 아이디가 다른 내용으로 저장되어 있습니다.',
      },
      pairs: {
        title: '합칠 비밀번호와 코드',
        message: '각 쌍이 계정 하나가 됩니다. 서로 맞지 않는 쌍은 끄세요.',
      },
    },
    differs: '다른 항목: {{fields}}',
    forAll: '모두에 적용',
    choices: { combine: '합치기', keepBoth: '둘 다 유지', skip: '건너뛰기' },
    pair: '비밀번호: {{password}}\n코드: {{code}}',
    commit: { merge: '계정 가져오기', replace: '모든 계정 교체' },
    replace: {
      title: '모두 교체할까요?',
      message_other: '이 휴대폰의 계정 {{count, number}}개와 기록이 영구 삭제됩니다.',
      pending: '대기 중인 가입도 삭제됩니다: {{names}}',
      confirm: '삭제하고 교체',
    },
    done: {
      title: '가져오기 완료',
      message_other: '이제 보관함에 계정 {{count, number}}개가 있습니다.',
    },
    deleteExport: {
      title: '내보낸 파일을 삭제하세요',
      message: '암호화되지 않은 파일이라 누구나 인증 정보를 읽을 수 있습니다. 휴지통도 비우세요.',
    },
  },
};
