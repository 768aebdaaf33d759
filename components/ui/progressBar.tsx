import { View } from 'react-native';

import { cn } from '@/lib/cn';

type ProgressBarProps = { percent: number; label: string; className?: string };

export function ProgressBar({ percent, label, className }: ProgressBarProps) {
  const clampedPercent = Math.min(100, Math.max(0, Math.round(percent)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={clampedPercent}
      className={cn('h-1 overflow-hidden rounded-full bg-border', className)}
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${clampedPercent}%` }} />
    </View>
  );
}
