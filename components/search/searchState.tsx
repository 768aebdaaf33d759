import { StateView, type StateViewProps } from '@/components/ui/stateView';

/** A state view at the top of its area, because the keyboard covers the centre during a search. */
export function SearchState(props: Omit<StateViewProps, 'className'>) {
  return <StateView {...props} className="justify-start" />;
}
