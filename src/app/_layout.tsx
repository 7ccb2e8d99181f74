export { RootNavigator as default } from '../screens/navigation/RootNavigator'
export { UnexpectedErrorScreen as ErrorBoundary } from '../screens/startup/UnexpectedErrorScreen'
