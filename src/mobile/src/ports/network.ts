export interface Server {
  /** With no trailing slash. */
  url: string
  fetch(url: string, init: RequestInit): Promise<Response>
}

export interface TransferRequest {
  url: string
  path: string
  headers: Record<string, string>
  signal: AbortSignal
}

export interface TransferReply {
  status: number
  retryAfter: string | null
}

/** Moves files without loading them. Rejects only when no reply came. */
export interface Transfer {
  upload(request: TransferRequest): Promise<TransferReply>
  /** Leaves a file at `path` only after a whole, successful reply. */
  download(request: TransferRequest): Promise<TransferReply>
}

export interface Background {
  /** Keeps the app alive for `work`. Android shows `notice` meanwhile. */
  run(notice: string, work: () => Promise<void>): Promise<void>
}
