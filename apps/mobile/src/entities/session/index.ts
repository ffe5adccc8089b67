export { useJoin, useMember, useSignIn, useSignOut, useSignUp } from './model/use-session'
