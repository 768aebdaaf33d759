import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

type FieldMessageProps = { error?: string | null; hint?: string };

/** The line under a field: its error, which is announced, or else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'danger' : 'textTertiary'}
    >
      {error || hint}
    </Text>
  );
}
