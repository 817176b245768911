export function useFocusUpkeep() {}
