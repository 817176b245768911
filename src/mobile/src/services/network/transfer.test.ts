import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { describe, expect, it, onTestFinished } from 'vitest'
import { fsDouble } from '../../../../../test/doubles/fs'
import { HttpRequestDouble } from '../../../../../test/doubles/HttpRequest'
import { createFiles } from '../storage/files'
import { createTransfer } from './transfer'

async function setUp(serve, os) {
  const server = createServer(serve).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  const fs = fsDouble(os)
  const files = createFiles(fs)
  const path = 'audio/a.aac'
  await files.makeFolder('audio')
  await files.append(path, Buffer.from('local'))
  const controller = new AbortController()
  return {
    ...createTransfer(HttpRequestDouble, fs, files),
    files,
    controller,
    contents: async () => String(Buffer.from(await files.read(path))),
    request: {
      url: `http://127.0.0.1:${server.address().port}/media/a.aac`,
      path,
      headers: { Authorization: 'Bearer token' },
      signal: controller.signal,
    },
  }
}

describe('an upload', () => {
  it('sends the file with its type, and gives back a refusal', async () => {
    let seen
    const { upload, request } = await setUp(async (incoming, response) => {
      seen = {
        method: incoming.method,
        ...incoming.headers,
        body: await text(incoming),
      }
      response.writeHead(429, { 'Retry-After': '7' }).end()
    })
    expect(await upload(request)).toEqual({ status: 429, retryAfter: '7' })
    expect(seen).toMatchObject({
      method: 'PUT',
      authorization: 'Bearer token',
      'content-type': 'audio/aac',
      body: 'local',
    })
  })

  it('rejects with no reply, and with no file', async () => {
    const { upload, request } = await setUp(({ socket }) => socket.destroy())
    await expect(upload(request)).rejects.toThrow('no reply')
    await expect(upload({ ...request, path: 'b.aac' })).rejects.toThrow(
      'missing'
    )
  })
})

it.each(['upload', 'download'])('can abort the %s', async (direction) => {
  let hungUp
  const phone = await setUp((_, response) => {
    hungUp = once(response, 'close')
    phone.controller.abort()
  })
  await expect(phone[direction](phone.request)).rejects.toThrow('no reply')
  await hungUp
  await expect(phone[direction](phone.request)).rejects.toThrow('no reply')
})

describe.each(['android', 'ios'])('a download on %s', (os) => {
  it.each([
    [200, 'Bearer token'],
    [404, 'local'],
  ])('answered with %i leaves "%s"', async (status, expected) => {
    const { download, request, contents } = await setUp(
      ({ headers }, response) =>
        response.writeHead(status).end(headers.authorization),
      os
    )
    expect((await download(request)).status).toBe(status)
    expect(await contents()).toBe(expected)
  })

  it('leaves nothing behind when cut short', async () => {
    const { download, request, contents, files } = await setUp(
      (_, response) => {
        response.writeHead(200, { 'Content-Length': 99 }).write('half')
        setTimeout(() => response.destroy(), 50)
      },
      os
    )
    await expect(download(request)).rejects.toThrow('no reply')
    expect(await contents()).toBe('local')
    expect(await files.list('cache/downloads')).toEqual([])
  })
})
