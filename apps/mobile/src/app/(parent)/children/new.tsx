export { AddChildScreen as default } from '@/lazy-screens'
