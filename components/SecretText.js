// A revealed secret, with digits and symbols set apart from letters by colour and weight.
import { StyleSheet } from 'react-native';

import { Text } from './Text.js';

const RUN_PATTERN = /(\d+|[!-/:-@[-`{-~]+)/;

export const MASKED_TEXT = '••••••••••••';

export function SecretText({ value, variant = 'body', ...props }) {
  // With one capture group, the odd elements are the matches.
  const runs = value.split(RUN_PATTERN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text
        key={index}
        variant={variant}
        tone={/\d/.test(run) ? 'accent' : 'danger'}
        isMonospace
        style={styles.emphasis}
      >
        {run}
      </Text>
    ),
  );

  return (
    <Text variant={variant} isMonospace style={styles.letters} {...props}>
      {runs}
    </Text>
  );
}

const styles = StyleSheet.create({
  letters: { fontWeight: '400' },
  emphasis: { fontWeight: '700' },
});
