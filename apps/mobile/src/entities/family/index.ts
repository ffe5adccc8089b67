export { useGiveConsent, useResendConsentCode } from './model/use-consent'
export { useCreateFamily, useFamily, useFamilyQuery } from './model/use-family'
export { FamilyGate } from './ui/family-gate'
