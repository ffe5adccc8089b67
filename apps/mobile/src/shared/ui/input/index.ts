export { Input, InputContext, type InputComponent } from './input'
