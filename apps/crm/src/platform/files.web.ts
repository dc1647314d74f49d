import { FILE_TYPES } from '@leadcrm/contract/attachments'
import { download } from './browser-download'
import type { DeviceFiles, FileSource, PickedFile } from './files.types'

const ACCEPTED: Record<FileSource, string> = {
  document: Object.keys(FILE_TYPES)
    .map((ending) => `.${ending}`)
    .join(),
  // With HEIC left out, an iPhone converts its photos to JPEG.
  library: `${FILE_TYPES.jpg},${FILE_TYPES.png}`,
  camera: 'image/*',
}

/** `fetch` reports no progress for what it sends. */
function picked(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    post: (url, { headers, fields, signal, onProgress }) =>
      new Promise((resolve, reject) => {
        signal.throwIfAborted()
        const request = new XMLHttpRequest()
        request.open('POST', url)
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total)
        request.onload = () => resolve({ status: request.status, body: request.responseText })
        request.onerror = request.onabort = reject
        signal.addEventListener('abort', () => request.abort())
        const form = new FormData()
        for (const [name, value] of Object.entries({ ...fields, file })) form.append(name, value)
        request.send(form)
      }),
  }
}

export const deviceFiles: DeviceFiles = {
  // A computer's browser would answer "camera" with its file dialog.
  sources: matchMedia('(pointer: coarse)').matches ? ['document', 'library', 'camera'] : ['document', 'library'],

  pick: (source) =>
    new Promise((resolve) => {
      const input = document.createElement('input')
      Object.assign(input, { type: 'file', hidden: true, accept: ACCEPTED[source], multiple: source !== 'camera' })
      if (source === 'camera') input.setAttribute('capture', 'environment')
      input.onchange = input.oncancel = () => {
        resolve(Array.from(input.files ?? [], picked))
        input.remove()
      }
      // Safari may discard an input that is not in the page before it has answered.
      document.body.append(input)
      input.click()
    }),

  open: async ({ url, file_name }) => download(url, file_name),

  forgetOpened() {},
}
