export { DeleteChildSheet } from './ui/delete-child-sheet'
