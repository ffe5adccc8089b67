export { MailedNote } from './mailed-note'
