export { typedEmail } from './model/typed-email'
export {
  useJoin,
  useMember,
  useRequestReset,
  useResetPassword,
  useSignIn,
  useSignOut,
  useSignOutEverywhere,
  useSignUp,
} from './model/use-session'
