export { deviceZone } from './model/options'
export { FamilyFields } from './ui/family-fields'
