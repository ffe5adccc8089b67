export { SubmitProofScreen } from './ui/submit-proof-screen'
