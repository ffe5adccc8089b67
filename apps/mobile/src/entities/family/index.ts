export { useGiveConsent, useResendConsentCode } from './model/use-consent'
export {
  useCreateFamily,
  useFamily,
  useFamilyQuery,
  useIsCurrencyFixed,
  useUpdateFamily,
} from './model/use-family'
export {
  useAcceptInvite,
  useCancelInvite,
  useInviteParent,
  useInvites,
  useParents,
  useRemoveParent,
  type Invite,
  type Parent,
  type SentInvite,
} from './model/use-parents'
export { FamilyGate } from './ui/family-gate'
