import type { FastifyRequest } from 'fastify'

/** Many clients name JSON on every request, and Fastify would then want some. */
export async function ignoreTypeOfEmptyDelete({
  method,
  raw: { headers },
}: FastifyRequest) {
  const hasBody =
    headers['transfer-encoding'] || Number(headers['content-length'])
  if (method === 'DELETE' && !hasBody) delete headers['content-type']
}
