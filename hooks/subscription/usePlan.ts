import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/servicesProvider';

export function usePlan() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plan'], queryFn: () => billing.getPlan() });
}
