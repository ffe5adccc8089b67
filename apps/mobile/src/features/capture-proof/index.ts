export { CaptureProof, useCaptureStartup } from './ui/capture-proof'
