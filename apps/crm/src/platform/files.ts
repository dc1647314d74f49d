import { FILE_TYPES } from '@leadcrm/contract/attachments'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths, UploadType } from 'expo-file-system'
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker'
import { startActivityAsync } from 'expo-intent-launcher'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { DeviceFiles, PickedFile } from './files.types'

const OPENED_FOLDER = 'opened-files'
const GRANT_READ_URI_PERMISSION = 1

// Together these make the picker hand over a JPEG for a HEIC, of which the server could draw no thumbnail.
const PHOTOS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.9,
  preferredAssetRepresentationMode: Representation.Compatible,
}

function picked(uri: string, name: string): PickedFile {
  const file = new File(uri)
  return {
    name,
    size: file.size,
    post: (url, { headers, fields, signal, onProgress }) =>
      file.upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        headers,
        parameters: fields,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),
  }
}

/** A converted photo may still be reported under its old ending, and one from the camera has no name. */
function photos({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) =>
    picked(uri, (fileName?.replace(/\.\w+$/, '') || 'Photo') + uri.slice(uri.lastIndexOf('.'))),
  )
}

export const deviceFiles: DeviceFiles = {
  sources: ['document', 'library', 'camera'],

  async pick(source) {
    if (source === 'library') return photos(await launchImageLibraryAsync({ ...PHOTOS, allowsMultipleSelection: true }))
    if (source === 'camera') {
      return (await requestCameraPermissionsAsync()).granted
        ? photos(await launchCameraAsync(PHOTOS))
        : 'camera_refused'
    }
    const { assets } = await getDocumentAsync({ type: Object.values(FILE_TYPES), multiple: true })
    return (assets ?? []).map(({ uri, name }) => picked(uri, name))
  },

  async open({ id, url, file_name, mime }) {
    const folder = new Directory(Paths.cache, OPENED_FOLDER, id)
    folder.create({ intermediates: true, idempotent: true })
    const file = await File.downloadFileAsync(url, new File(folder, file_name), { idempotent: true })
    const share = (): Promise<void> => shareAsync(file.uri, { mimeType: mime })
    if (Platform.OS === 'ios') return share()
    // Android's share sheet lists no viewers, so it is only for a phone that has none for this type.
    const view = { data: file.contentUri, type: mime, flags: GRANT_READ_URI_PERMISSION }
    await startActivityAsync('android.intent.action.VIEW', view).catch(share)
  },

  forgetOpened() {
    const folder = new Directory(Paths.cache, OPENED_FOLDER)
    if (folder.exists) folder.delete()
  },
}
