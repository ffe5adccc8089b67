export { ProofPreview } from './ui/proof-preview'
