export { hideToast, showError, showToast, ToastHost } from './toast'
