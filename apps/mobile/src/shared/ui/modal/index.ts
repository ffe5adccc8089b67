export { Modal } from './modal'
