/** iOS and Android announce a new screen themselves. */
export function usePageHeading(_pageTitle: string): object {
  return {}
}
