import { Text } from './text';

export function FieldLabel({ children }: { children: string }) {
  return (
    <Text variant="caption" weight="semibold" color="textSecondary">
      {children}
    </Text>
  );
}
