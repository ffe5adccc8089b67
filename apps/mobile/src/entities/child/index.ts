export { useAddChild, useRenewJoinCode, type Child, type JoinCode } from './model/use-children'
export { ChildPill } from './ui/child-pill'
export { ChildPicker } from './ui/child-picker'
