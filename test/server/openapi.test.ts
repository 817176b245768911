import { format } from 'prettier'
import { expect, test } from 'vitest'
import { openTestStorage } from './support/storage'
import { testServer } from './support/testServer'

test('docs/openapi.json matches the routes (npm run openapi rewrites it)', async () => {
  const { app } = testServer(await openTestStorage('memory'))
  await app.ready()
  const document = await format(JSON.stringify(app.swagger()), {
    parser: 'json',
  })
  await expect(document).toMatchFileSnapshot('../../docs/openapi.json')
})
