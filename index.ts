import { registerRootComponent } from 'expo'
import { createApp } from './src/createApp'
import { createExpoServices } from './src/services/expo/createExpoServices'

registerRootComponent(createApp(createExpoServices()))
