export {
  useAddChild,
  useDeleteChild,
  useEditChild,
  useRenewJoinCode,
  useSendJoinCode,
  type Child,
  type JoinCode,
} from './model/use-children'
export { useDevices, useSignOutDevice, type Device } from './model/use-devices'
export { ChildPill } from './ui/child-pill'
export { ChildOrAllPicker } from './ui/child-or-all-picker'
export { useChildPicker } from './ui/use-child-picker'
