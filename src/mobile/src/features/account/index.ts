export * from './DeleteAccountSheet'
export * from './SignInAgainNotice'
export { signOut } from './leave'
