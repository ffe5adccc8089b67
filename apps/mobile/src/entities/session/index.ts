export { startAutoLock } from './model/auto-lock'
export { useHandOver } from './model/hand-over'
export { verifyPin } from './model/pin'
export { useJoinedChildren, useProfilePolling, type JoinedChild } from './model/profiles'
export { typedEmail } from './model/typed-email'
export { useLockMinutes } from './model/use-lock-minutes'
export {
  signOutMember,
  useActiveSignIn,
  useJoin,
  useMember,
  useRequestReset,
  useResetPassword,
  useSignIn,
  useSignOut,
  useSignOutEverywhere,
  useSignUp,
} from './model/use-session'
