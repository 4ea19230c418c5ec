// Japanese text of Backup, Export and Import.
export default {
  backup: {
    title: 'バックアップと移行',
    heading: '別の場所にコピーを保管',
    message:
      '保管庫はこの端末でしか開けません。端末をなくしたときは、バックアップが唯一の復元手段です。',
    reminder: '変更をバックアップしましょう',
    status: {
      outdated: '未バックアップの変更あり',
      current: '新しい変更はありません',
      lastExport: '前回のエクスポート：{{time}}',
    },
  },
  export: {
    title: 'バックアップを作成',
    identity: 'バックアップには保管庫のすべての認証情報が含まれます。',
    intro_other:
      '{{count, number}}件のアカウントを、ご自身で決めたパスフレーズで暗号化して1つのファイルにします。',
    incomplete: 'このバックアップは不完全になります',
    passphraseHint: '{{limit}}文字以上。関連のない単語をいくつか並べるのがおすすめです。',
    warning:
      'このパスフレーズがないと誰もバックアップを開けません。安全な場所に書き留めてください。',
    start: 'エクスポート',
    encrypting: 'バックアップを暗号化中',
    question: 'ファイルを保管しましたか？',
    advice: 'パソコンやクラウドストレージなど、この端末以外の場所に保管してください。',
    kept: 'はい、保管しました',
    shareAgain: 'もう一度共有',
    recorded: 'バックアップを記録しました。',
    empty: {
      title: 'バックアップするものがありません',
      message: '先にアカウントを追加してください。',
    },
  },
  import: {
    title: 'インポート',
    summary: 'バックアップ、認証アプリ、パスワード管理アプリから',
    heading: 'アカウントを移行',
    message:
      'Scanlatchのバックアップか、ほかの認証アプリやパスワード管理アプリからエクスポートしたファイルを選んでください。先にプレビューを確認できます。',
    chooseFile: 'ファイルを選択',
    transfer: {
      title: '移行コードをスキャン',
      message: 'Google 認証システムから',
      progress: '{{received}}/{{total}}',
      hint: '次のコードを表示してください',
      finish: 'ここまでをインポート',
    },
    guide: {
      link: 'アプリ別のエクスポート方法',
      title: 'エクスポート方法',
      authenticator: '認証アプリ',
      passwordManager: 'パスワード管理アプリ',
    },
    encrypted: {
      title: 'このファイルは暗号化されています',
      message: '{{source}}からエクスポートしたときのパスフレーズを入力してください。',
    },
    open: 'ファイルを開く',
    reading: 'アカウントを読み込み中',
    saving: 'アカウントを保存中',
    counts: '{{added}}、{{duplicates}}',
    newCount_other: '新規{{count, number}}件',
    duplicateCount_other: '重複{{count, number}}件',
    skippedCount_other: '対象外{{count, number}}件',
    pairCount_other: '統合するペア{{count, number}}組',
    mode: 'インポート方法',
    modes: {
      merge: { title: '追加', message: '新しいアカウントを追加し、同一のものはスキップします。' },
      replace: {
        title: 'すべて置き換え',
        message: '今あるアカウントをすべて削除し、インポートしたものだけを残します。',
      },
    },
    sections: {
      skipped: {
        title: '対象外',
        message: 'これらはインポートされません。元のアプリに残してください。',
      },
      warnings: {
        title: 'コードなしでインポート',
        message: 'これらのコードは引き続き元のアプリで使ってください。',
      },
      conflicts: {
        title: '内容が異なる重複',
        message: '同じホストとログインIDが、別の内容で保存されています。',
      },
      pairs: {
        title: '統合するパスワードとコード',
        message: '各ペアが1つのアカウントになります。組み合わせが違うものはオフにしてください。',
      },
    },
    differs: '相違点：{{fields}}',
    forAll: 'すべてに適用',
    choices: { combine: '統合', keepBoth: '両方残す', skip: 'スキップ' },
    pair: 'パスワード：{{password}}\nコード：{{code}}',
    commit: { merge: 'アカウントをインポート', replace: 'すべて置き換える' },
    replace: {
      title: 'すべて置き換えますか？',
      message_other: 'この端末の{{count, number}}件のアカウントと履歴が完全に削除されます。',
      pending: '保留中の登録も削除されます：{{names}}',
      confirm: '削除して置き換える',
    },
    done: {
      title: 'インポート完了',
      message_other: '保管庫のアカウントは{{count, number}}件になりました。',
    },
    deleteExport: {
      title: '元のファイルを削除してください',
      message: '暗号化されていないため、誰でも認証情報を読めます。ゴミ箱も空にしてください。',
    },
  },
};
