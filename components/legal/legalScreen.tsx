import { View } from 'react-native';

import { NotFoundScreen } from '@/components/navigation/notFoundScreen';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { Text } from '@/components/ui/text';
import { findLegalDocument } from '@/lib/legal/documents';

import { OperatorDetails } from './operatorDetails';

export function LegalScreen({ documentName }: { documentName: string }) {
  const document = findLegalDocument(documentName);
  if (!document) return <NotFoundScreen />;

  return (
    <Screen header={<Header title={document.title} />}>
      <ScreenScrollView contentClassName="gap-7 px-5 pt-3">
        <Text variant="bodyLarge">{document.introduction}</Text>
        {document.sections.map(({ heading, paragraphs }) => (
          <View key={heading} className="gap-2.5">
            <Text variant="heading">{heading}</Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="textSecondary">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
        <OperatorDetails />
      </ScreenScrollView>
    </Screen>
  );
}
