export { IdeasScreen } from './ui/ideas-screen'
