import { router } from 'expo-router';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { LegalDocumentName } from '@/lib/legal/documents';

type LegalLinkProps = { document: LegalDocumentName; label: string };

export function LegalLink({ document, label }: LegalLinkProps) {
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/legal/${document}`)}
      className="min-h-11 min-w-11 items-center justify-center px-1"
    >
      <Text variant="caption" color="textSecondary" className="underline">
        {label}
      </Text>
    </Touchable>
  );
}
