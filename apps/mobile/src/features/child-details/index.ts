export { ChildFields, childFieldsSchema } from './ui/child-fields'
