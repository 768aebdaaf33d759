import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/fieldMessage';
import { ListRow } from '@/components/ui/listRow';
import { OptionSheet } from '@/components/ui/optionSheet';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/valueRow';
import type { Manuscript } from '@/hooks/manuscript/useManuscriptPreview';
import { formatByteSize } from '@/lib/format/numbers';
import { ENCODING_OPTIONS } from '@/lib/manuscript/encodings';

export type EncodingProps = {
  isDecoding: boolean;
  decodingError: string | null;
  onChangeEncoding: (encoding: string) => void;
};

type ImportOptionsProps = EncodingProps & {
  manuscript: Manuscript;
  shouldJoinLines: boolean;
  onChangeJoinLines: (shouldJoinLines: boolean) => void;
};

export function ImportOptions({
  manuscript,
  isDecoding,
  decodingError,
  onChangeEncoding,
  shouldJoinLines,
  onChangeJoinLines,
}: ImportOptionsProps) {
  const [isChoosingEncoding, setIsChoosingEncoding] = useState(false);
  const { document, encoding, format } = manuscript;
  const encodingOption = ENCODING_OPTIONS.find(({ value }) => value === encoding);

  return (
    <View className="gap-2">
      <Card className="p-0">
        <ListRow
          icon={FileText}
          title={document.name}
          subtitle={formatByteSize(document.size)}
          className="gap-3 px-3.5"
        />
        {encodingOption && (
          <ValueRow
            label="Encoding"
            value={isDecoding ? 'Reading the file…' : encodingOption.label}
            error={decodingError}
            disabled={isDecoding}
            onPress={() => setIsChoosingEncoding(true)}
          />
        )}
        {format !== 'docx' && (
          <View className="flex-row items-center gap-3 px-3.5 py-2">
            <View className="flex-1">
              <Text color="textSecondary">Join lines</Text>
              <Text variant="caption" color="textTertiary">
                For text that breaks in mid-sentence
              </Text>
            </View>
            <Switch label="Join lines" value={shouldJoinLines} onValueChange={onChangeJoinLines} />
          </View>
        )}
      </Card>
      {encodingOption && <FieldMessage hint="Letters look wrong? Try another encoding." />}
      <OptionSheet
        isOpen={isChoosingEncoding}
        onClose={() => setIsChoosingEncoding(false)}
        title="Encoding"
        description="Choose the language group of the computer that saved the file."
        options={ENCODING_OPTIONS}
        value={encoding}
        onChange={onChangeEncoding}
      />
    </View>
  );
}
