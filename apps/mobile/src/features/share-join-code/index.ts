export { JoinCodeCard } from './ui/join-code-card'
