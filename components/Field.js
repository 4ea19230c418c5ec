// A form field: the label above, and its error or hint below.
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Icon } from './Icon.js';
import { Column, Inline } from './Layout.js';
import { Text } from './Text.js';
import { TextBox } from './TextBox.js';

export function FieldFrame({ label, hint, errorText, children }) {
  useAnnouncement(errorText);
  return (
    <Column gap="sm">
      <Text variant="chip" tone="secondaryText">
        {label}
      </Text>
      {children}
      {errorText && (
        <Inline gap="xs" role="alert">
          <Icon name="alert-circle" tone="danger" size={16} />
          <Text variant="caption" tone="danger">
            {errorText}
          </Text>
        </Inline>
      )}
      {!errorText && hint && (
        <Text variant="caption" tone="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function Field({ label, hint, errorText, ...inputProps }) {
  return (
    <FieldFrame label={label} hint={hint} errorText={errorText}>
      <TextBox aria-label={label} error={Boolean(errorText)} {...inputProps} />
    </FieldFrame>
  );
}
