import { FILE_TYPES } from '@leadcrm/contract/attachments'
import { createTurns } from '@leadcrm/db'

export const THUMBNAIL_TYPE = 'image/webp'

const SIDE = 480
const DRAWABLE: string[] = [FILE_TYPES.jpg, FILE_TYPES.png]
const MOST_PIXELS = 210e6
/** An interlaced picture must be held in memory whole; any other passes through a strip at a time. */
const MOST_INTERLACED_PIXELS = 25e6
const LONGEST_SECONDS = 10

type Thumbnailer = (file: string, mime: string) => Promise<Buffer | null>

/** Draws one picture at a time, which bounds the memory. Null when there is none to draw: the file is kept anyway. */
export function createThumbnailer(): Thumbnailer {
  const takeTurn = createTurns()
  return async (file, mime) => (DRAWABLE.includes(mime) ? takeTurn('drawing', () => draw(file)) : null)
}

async function draw(file: string): Promise<Buffer | null> {
  // Loaded by the first picture, so a server that gets none stays small.
  const { default: sharp } = await import('sharp')
  sharp.cache(false)
  const picture = sharp(file, { limitInputPixels: MOST_PIXELS, failOn: 'error', autoOrient: true })
  try {
    const { width, height, isProgressive } = await picture.metadata()
    if (isProgressive && width * height > MOST_INTERLACED_PIXELS) return null
    return await picture
      .resize(SIDE, SIDE, { withoutEnlargement: true })
      .webp()
      .timeout({ seconds: LONGEST_SECONDS })
      .toBuffer()
  } catch {
    return null
  }
}
