const MIB = 1024 * 1024

/** Lengths are in Unicode code points. */
export const LIMITS = {
  jsonBytes: MIB,
  intakeBytes: 8 * MIB,
  fileBytes: 25 * MIB,
  messagesPerRequest: 5000,
  messageLength: 20_000,
  nameLength: 120,
  emailLength: 254,
  detailsLength: 20_000,
  noteLength: 5000,
  taskTitleLength: 200,
  searchLength: 200,
  valueCents: 1e14,
  passwordMin: 8,
  passwordMax: 256,
} as const
