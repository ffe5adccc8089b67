import '@expo/metro-runtime'
import './global.css'
import { registerRootComponent } from 'expo'
import type { ReactNode } from 'react'
import { Root } from '@/root'
import { DevFrame } from './panel/dev-frame'

function DevApp(): ReactNode {
  return (
    <DevFrame>
      <Root />
    </DevFrame>
  )
}

registerRootComponent(DevApp)
