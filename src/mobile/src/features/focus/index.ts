export * from './Focus'
export * from './FocusShortcut'
export * from './useFocusUpkeep'
