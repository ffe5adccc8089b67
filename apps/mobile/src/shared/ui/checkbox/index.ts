export { CheckboxRow } from './checkbox-row'
