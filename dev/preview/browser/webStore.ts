import type { KeyValueStore } from '@/ports'

export const webStore = (prefix: string): KeyValueStore => ({
  get: async (key) => localStorage.getItem(`${prefix}.${key}`),
  set: async (key, value) => localStorage.setItem(`${prefix}.${key}`, value),
  remove: async (key) => localStorage.removeItem(`${prefix}.${key}`),
})
