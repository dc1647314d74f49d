import { network, real } from './network'
import { opened } from './system'

interface Asset {
  uri: string
  name?: string
  fileName?: string | null
}

export const files = {
  stored: new Map<string, Buffer>(),
  /** What the user will choose in the next picker. */
  nextPick: [] as Asset[],
  cameraAllowed: true,
  /** While set, an upload stops halfway until this settles. */
  halfway: null as Promise<unknown> | null,
}

const joined = (parts: (string | { uri: string })[]) =>
  parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/')

class Directory {
  uri: string
  constructor(...parts: string[]) {
    this.uri = joined(parts)
  }
  create() {}
  get exists() {
    return [...files.stored.keys()].some((uri) => uri.startsWith(this.uri))
  }
  delete() {
    for (const uri of files.stored.keys()) if (uri.startsWith(this.uri)) files.stored.delete(uri)
  }
}

class File extends Directory {
  get size() {
    return files.stored.get(this.uri)!.length
  }
  get contentUri() {
    return this.uri
  }

  static async downloadFileAsync(url: string, file: File) {
    const response = await real.fetch(url)
    if (!response.ok) throw new Error(`UnableToDownload: ${response.status}`)
    files.stored.set(file.uri, Buffer.from(await response.arrayBuffer()))
    return file
  }

  /** Builds the form as the library's native code does: the parameters, then the file under its name on disk. */
  async upload(url: string, { headers, parameters, fieldName, signal, onProgress }: any) {
    const part = (name: string, more = '') => `--cut\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n`
    const fields = Object.entries(parameters).map(([name, value]) => `${part(name)}${value}\r\n`)
    const start = fields.join('') + part(fieldName, `; filename="${this.uri.split('/').at(-1)}"`)
    const body = Buffer.concat([Buffer.from(start), files.stored.get(this.uri)!, Buffer.from('\r\n--cut--\r\n')])

    onProgress({ bytesSent: body.length / 2, totalBytes: body.length })
    await Promise.race([files.halfway, new Promise((_, reject) => signal.addEventListener('abort', reject))])
    const response = await real.fetch(url, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'multipart/form-data; boundary=cut' },
      body,
    })
    network.log.push(`UPLOAD ${response.status}`)
    return { status: response.status, body: await response.text() }
  }
}

const pick = async () => ({ canceled: false, assets: files.nextPick })

/** Each stands in for the package of its name. */
export const FILE_PACKAGES = {
  'expo-file-system': { Directory, File, Paths: { cache: 'file:///cache' }, UploadType: { MULTIPART: 1 } },
  'expo-document-picker': { getDocumentAsync: pick },
  'expo-image-picker': {
    launchImageLibraryAsync: pick,
    launchCameraAsync: pick,
    requestCameraPermissionsAsync: async () => ({ granted: files.cameraAllowed }),
    UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  },
  'expo-sharing': { shareAsync: async (uri: string) => void opened.push(`share ${uri}`) },
}
