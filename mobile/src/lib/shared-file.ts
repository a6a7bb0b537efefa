/** A file to hand to another app: text to write, or a picture that is already at a local `uri`. */
export type SharedFile = { name: string; mimeType: string } & ({ text: string } | { uri: string });
