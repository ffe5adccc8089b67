export { ask, confirm, Dialog, DialogHost } from './dialog'
