import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** While `isActive`, calls `onBlur` when another screen or tab replaces the caller's. */
export function useBlurHandler(isActive: boolean, onBlur: () => void): void {
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(onBlur);

  useEffect(() => {
    if (!isActive) return;
    return navigation.addListener('blur', () => handleBlur());
  }, [isActive, navigation]);
}
