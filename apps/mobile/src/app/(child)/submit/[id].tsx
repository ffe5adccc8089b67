export { SubmitProofScreen as default } from '@/lazy-screens'
