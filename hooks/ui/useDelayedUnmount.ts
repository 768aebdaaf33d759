import { useEffect, useState } from 'react';

/** True while `isVisible` and for `delayMs` afterwards, so that an exit animation can finish. */
export function useDelayedUnmount(isVisible: boolean, delayMs: number): boolean {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), delayMs);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted, delayMs]);

  return isMounted;
}
