import '@expo/metro-runtime'
import './global.css'
import { registerRootComponent } from 'expo'
import type { ReactNode } from 'react'
import { Root } from '@/root'
import { localNotifier } from './local-notifier'
import { DevFrame } from './panel/dev-frame'

function DevApp(): ReactNode {
  return (
    <DevFrame>
      <Root notifier={localNotifier} />
    </DevFrame>
  )
}

registerRootComponent(DevApp)
