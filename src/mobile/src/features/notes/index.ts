export * from './NoteList'
