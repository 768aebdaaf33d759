/** Returns a sheet's `onClose`, which clears the mutation so that it reopens without the old error. */
export function createCloseHandler(mutation: { reset(): void }, closeSheet: () => void) {
  return () => {
    mutation.reset();
    closeSheet();
  };
}
