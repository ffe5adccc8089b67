export { showError, showToast, ToastHost } from './toast'
