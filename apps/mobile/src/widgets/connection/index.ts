export { useRefetchOnNavigation } from './model/use-refetch-on-navigation'
export { ConnectionPill } from './ui/connection-pill'
