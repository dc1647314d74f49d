/** Whether this is the tab that the user was in last. A phone has only one. */
export function useIsFrontTab(): boolean {
  return true
}
