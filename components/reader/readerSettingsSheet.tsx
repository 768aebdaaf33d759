import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmentedControl';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useReaderPreferences } from '@/hooks/reader/useReaderPreferences';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { cn } from '@/lib/cn';
import { LINE_SPACINGS } from '@/lib/reader/preferences';
import { fonts } from '@/lib/theme/fonts';

import { FontSizeStepper } from './fontSizeStepper';
import { ThemePicker } from './themePicker';

const TYPEFACE_OPTIONS = [
  { value: 'serif' as const, label: 'Serif', fontFamily: fonts.serif.semibold },
  { value: 'sans' as const, label: 'Sans' },
];
const SPACING_OPTIONS = LINE_SPACINGS.map((value) => ({ value, label: String(value) }));

function SettingRow({ label, children }: { label: string; children: ReactNode }) {
  const isStacked = useHasLargeText();
  return (
    <View className={cn('gap-y-1', !isStacked && 'flex-row flex-wrap items-center')}>
      <Text color="textSecondary" className="min-w-24 pr-3">
        {label}
      </Text>
      <View className={cn(!isStacked && 'min-w-52 flex-1')}>{children}</View>
    </View>
  );
}

type ReaderSettingsSheetProps = { isOpen: boolean; onClose: () => void; title?: string };

export function ReaderSettingsSheet({
  isOpen,
  onClose,
  title = 'Reading settings',
}: ReaderSettingsSheetProps) {
  const { preferences, updatePreferences } = useReaderPreferences();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isBackdropClear>
      <View className="gap-3">
        <SettingRow label="Size">
          <FontSizeStepper
            value={preferences.fontSize}
            onChange={(fontSize) => updatePreferences({ fontSize })}
          />
        </SettingRow>
        <SettingRow label="Typeface">
          <SegmentedControl
            label="Typeface"
            options={TYPEFACE_OPTIONS}
            value={preferences.typeface}
            onChange={(typeface) => updatePreferences({ typeface })}
          />
        </SettingRow>
        <SettingRow label="Spacing">
          <SegmentedControl
            label="Line spacing"
            options={SPACING_OPTIONS}
            value={preferences.lineSpacing}
            onChange={(lineSpacing) => updatePreferences({ lineSpacing })}
          />
        </SettingRow>
        <SettingRow label="Theme">
          <ThemePicker
            value={preferences.theme}
            onChange={(theme) => updatePreferences({ theme })}
          />
        </SettingRow>
      </View>
    </Sheet>
  );
}
