export { SubmitProofScreen as default } from '@/pages/submit-proof'
