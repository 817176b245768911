export function useSearchUpkeep() {}
