import './global.css'
import { registerRootComponent } from 'expo'
import { Root } from './src/root'
import { keepAppOffline } from './src/shared/lib/keep-app-offline'

registerRootComponent(Root)
keepAppOffline()
