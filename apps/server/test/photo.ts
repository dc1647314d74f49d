import sharp from 'sharp'

/** A JPEG of noise, which hardly compresses: about 2 MB at the usual size. */
export function noisyPhoto(width = 1800, height = 1350): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } })
    .jpeg({ quality: 95 })
    .toBuffer()
}
