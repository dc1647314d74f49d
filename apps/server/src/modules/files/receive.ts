import { type FileHandle, open, writeFile } from 'node:fs/promises'
import type { IncomingMessage } from 'node:http'
import { finished, type Readable } from 'node:stream'
import { Busboy, type BusboyHeaders, type BusboyInstance } from '@fastify/busboy'
import {
  allowedEnding,
  FILE_MESSAGES,
  type FileEnding,
  type UploadFields,
  uploadFields,
} from '@leadcrm/contract/attachments'
import { LIMITS } from '@leadcrm/contract/limits'
import { invalid, Problem, validated } from '../../core/problem'

/** Room for the form's fields and boundaries. */
const FORM_BYTES = 64 * 1024
const FORM_LIMITS = { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 4096 }

export interface Received extends UploadFields {
  ending: FileEnding
  size_bytes: number
}

function tooLarge(): Problem {
  return new Problem('too_large', FILE_MESSAGES.tooLarge)
}

function brokenForm(): Problem {
  return new Problem('malformed', 'The upload ended early, or is not a complete form')
}

/** Refuses what the headers alone show to be wrong, before anything is written. */
export function formParser({ headers }: IncomingMessage): BusboyInstance {
  if (Number(headers['content-length']) > LIMITS.fileBytes + FORM_BYTES) throw tooLarge()
  if (!/^multipart\/form-data\s*;/i.test(headers['content-type'] ?? '')) {
    throw new Problem('malformed', 'Send the file as multipart/form-data')
  }
  try {
    return new Busboy({ headers: headers as BusboyHeaders, limits: FORM_LIMITS })
  } catch {
    throw brokenForm()
  }
}

/** Streams the form's one file to `destination`. Whatever happens, nothing writes there once this has settled. */
export async function receiveFile(
  request: IncomingMessage,
  form: BusboyInstance,
  destination: string,
): Promise<Received> {
  const target = await open(destination, 'wx', 0o600)
  const fields = new Map<string, string>()
  let content: Readable | undefined
  let saving: Promise<Received> | undefined
  try {
    await new Promise((resolve, reject) => {
      form.on('field', (name, value) => fields.set(name, value))
      form.on('file', (name, stream, partName) => {
        content = stream.on('error', () => reject(brokenForm())).on('limit', () => reject(tooLarge()))
        if (name !== 'file') return reject(missingFile())
        saving = save(stream, { id: fields.get('id'), file_name: fields.get('file_name') || partName }, target)
        saving.catch(reject)
      })
      form.on('filesLimit', () => reject(invalid({ file: 'Send one file at a time' })))
      form.on('error', () => reject(brokenForm()))
      form.on('finish', resolve)
      finished(request, (error) => error && reject(brokenForm()))
      request.pipe(form)
    })
    if (!saving) throw missingFile()
    return await saving
  } finally {
    request.unpipe(form)
    content?.destroy()
    await Promise.allSettled([saving])
    await target.close()
  }
}

function missingFile(): Problem {
  return invalid({ file: 'Send the file in a field named "file"' })
}

async function save(content: Readable, given: object, target: FileHandle): Promise<Received> {
  const fields = validated(uploadFields, given)
  const ending = allowedEnding(fields.file_name)
  if (!ending) throw new Problem('file_type', FILE_MESSAGES.wrongType)
  await writeFile(target, content)
  const { size } = await target.stat()
  if (size === 0) throw invalid({ file: FILE_MESSAGES.empty })
  return { ...fields, ending, size_bytes: size }
}
