export { useGiveConsent, useResendConsentCode } from './model/use-consent'
export { useCreateFamily, useFamily, useFamilyQuery, useUpdateFamily } from './model/use-family'
export { FamilyGate } from './ui/family-gate'
