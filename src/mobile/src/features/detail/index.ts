export function useDeletedAudioUpkeep() {}
