export function useReminderUpkeep() {}
