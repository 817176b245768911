export * from './reminderTimes'
