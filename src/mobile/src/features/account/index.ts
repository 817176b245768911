export * from './DeleteAccountSheet'
export * from './SignInAgainNotice'
export * from './SignOutSheet'
