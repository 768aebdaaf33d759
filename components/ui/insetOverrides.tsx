import { useContext, useMemo, type ReactNode } from 'react';

import { InsetOverridesContext } from '@/hooks/ui/useScreenInsets';

type Edge = 'top' | 'bottom' | 'left';

type InsetOverridesProps = { edge: Edge; isCovered?: boolean; children: ReactNode };

/** Tells `children` that a bar covers the safe area at `edge`, so they add no padding there. */
export function InsetOverrides({ edge, isCovered = true, children }: InsetOverridesProps) {
  const inherited = useContext(InsetOverridesContext);
  const overrides = useMemo(
    () => (isCovered ? { ...inherited, [edge]: 0 } : inherited),
    [inherited, edge, isCovered],
  );
  return <InsetOverridesContext value={overrides}>{children}</InsetOverridesContext>;
}
