/** Random access to a file, so that its index can be read without its media data. */
export interface ByteSource {
  size: number;
  /** Callers keep `offset + length` within `size`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}
