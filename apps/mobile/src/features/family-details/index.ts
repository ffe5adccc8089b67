export { deviceZone, zonePlace } from './model/zone-options'
export { FamilyFields } from './ui/family-fields'
