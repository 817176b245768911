import { readFile } from 'node:fs/promises'

/** React Native's XMLHttpRequest with a `{ uri }` body, and each platform's worst habit. */
export class HttpRequestDouble {
  headers = {}
  controller = new AbortController()

  open(method, url) {
    Object.assign(this, { method, url })
  }
  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value
  }
  getResponseHeader(name) {
    return this.reply.headers.get(name)
  }
  abort() {
    this.controller.abort()
  }
  async send({ uri }) {
    const { method, headers, controller } = this
    if (!headers['content-type']) return this.onerror()
    const body = await readFile(new URL(uri)).catch(() => new Promise(() => {}))
    const { signal } = controller
    try {
      this.reply = await fetch(this.url, { method, headers, body, signal })
      this.status = this.reply.status
      this.onload()
    } catch {
      if (!signal.aborted) this.onerror()
    }
  }
}
