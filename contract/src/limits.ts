const MB = 1_048_576;

export const limits = {
  textChars: 4096,
  /** A customer's text is kept well past what staff may send, since refusing it would lose it. */
  inboundTextChars: 65_536,
  nameChars: 120,
  emailChars: 254,
  addressChars: 320,
  externalIdChars: 512,
  passwordMinChars: 8,
  passwordChars: 256,
  queryChars: 200,
  pageItems: 100,
  labelsPerConversation: 50,
  labelsPerWorkspace: 200,
  /** A person's own in one workspace, or that workspace's shared ones. */
  quickReplies: 500,
  templateValues: 20,
  jsonBodyBytes: MB,
  jsonValues: 5000,
  jsonDepth: 16,
  attachmentBytes: { image: 5 * MB, video: 16 * MB, file: 100 * MB, voice: 32 * MB },
  voiceMinMs: 1000,
  voiceMaxMs: 15 * 60_000,
} as const;
