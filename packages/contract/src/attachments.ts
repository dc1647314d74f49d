import { z } from 'zod'
import { idField, requiredText, storedId, storedInstant } from './fields'
import { LIMITS } from './limits'

/** The endings that a file may have, each with its media type. */
export const FILE_TYPES = {
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  heic: 'image/heic',
  pdf: 'application/pdf',
  doc: 'application/msword',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xls: 'application/vnd.ms-excel',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  txt: 'text/plain',
} as const
export type FileEnding = keyof typeof FILE_TYPES

export const FILE_MESSAGES = {
  tooLarge: `This file is too large. The limit is ${LIMITS.fileBytes / 1024 / 1024} MB.`,
  wrongType: 'This type of file is not allowed. Use JPG, PNG, HEIC, PDF, Word, Excel or TXT.',
  empty: 'This file is empty',
} as const

/** Null unless the name has an allowed ending, in any case. */
export function allowedEnding(fileName: string): FileEnding | null {
  const ending = /\.([a-z]+)$/i.exec(fileName)?.[1]?.toLowerCase()
  return Object.keys(FILE_TYPES).find((allowed): allowed is FileEnding => allowed === ending) ?? null
}

export const attachment = z.object({
  id: storedId,
  lead_id: storedId,
  file_name: z.string(),
  mime: z.string(),
  size_bytes: z.number(),
  /** Relative to the server's origin. Signed, and good for at least an hour. */
  url: z.string(),
  /** Null for a document, and for a picture that the server cannot draw. */
  thumbnail_url: z.string().nullable(),
  kind: z.enum(['image', 'document']),
  uploaded_by: storedId,
  uploader_name: z.string(),
  created_at: storedInstant,
})
export type Attachment = z.infer<typeof attachment>

/** The form's fields, which come before the file. */
export const uploadFields = z.object({
  id: idField.optional(),
  file_name: requiredText('File name', 255)
    // No folders, and none of the invisible characters that can disguise an ending.
    .overwrite((name: string) =>
      name.replace(/^.*[/\\]/s, '').replace(/[\p{Cc}\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu, ''),
    ),
})
export type UploadFields = z.infer<typeof uploadFields>
