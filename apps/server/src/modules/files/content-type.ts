import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { allowedEnding, FILE_TYPES, type FileEnding } from '@leadcrm/contract/attachments'
import { fileTypeFromFile } from 'file-type'
import { Problem } from '../../core/problem'

// Pictures often carry another picture format's ending. "cfb" is Office's older container, which also wraps any
// document that has a password.
const PICTURES = ['jpg', 'png', 'apng', 'heic']
const FORMATS: Record<Exclude<FileEnding, 'txt'>, string[]> = {
  jpg: PICTURES,
  jpeg: PICTURES,
  png: PICTURES,
  heic: PICTURES,
  pdf: ['pdf'],
  doc: ['cfb', 'rtf', 'docx'],
  docx: ['docx', 'cfb'],
  xls: ['cfb', 'xlsx'],
  xlsx: ['xlsx', 'cfb'],
}

const TEXT_SAMPLE_BYTES = 8192

/** The file's media type. Refuses a file whose content is not what its ending says. */
export async function mediaTypeOf(file: string, ending: FileEnding): Promise<string> {
  const mismatch = new Problem('file_type', `The content of this file is not ${ending.toUpperCase()}, as its name says`)
  if (ending === 'txt') {
    if (!(await isText(file))) throw mismatch
    return FILE_TYPES.txt
  }
  const format = (await fileTypeFromFile(file))?.ext
  if (!format || !FORMATS[ending].includes(format)) throw mismatch
  return FILE_TYPES[allowedEnding(`.${format}`) ?? ending]
}

/** Text has no signature, and may start like a format that has one ("BMW…"). Only UTF-16 text holds zero bytes. */
async function isText(file: string): Promise<boolean> {
  const sample = await buffer(createReadStream(file, { end: TEXT_SAMPLE_BYTES - 1 }))
  return ['fffe', 'feff'].includes(sample.toString('hex', 0, 2)) || !sample.includes(0)
}
