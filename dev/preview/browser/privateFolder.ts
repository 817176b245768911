// Paths in the browser's origin-private file system.

export async function folderAt(names: string[], create = false) {
  let folder = await navigator.storage.getDirectory()
  for (const name of names)
    folder = await folder.getDirectoryHandle(name, { create })
  return folder
}

export async function locate(path: string) {
  const names = path.split('/')
  const name = names.pop()!
  return { folder: await folderAt(names), name }
}

export async function fileAt(path: string): Promise<File> {
  const { folder, name } = await locate(path)
  return (await folder.getFileHandle(name)).getFile()
}
