const HEADER_BYTES = 44;

/** Wraps mono 16-bit PCM as a WAV file. */
export function wavOf(
  pcm: Int16Array,
  sampleRate: number,
): Uint8Array<ArrayBuffer> {
  const file = new Uint8Array(HEADER_BYTES + pcm.byteLength);
  const header = new DataView(file.buffer);
  const tag = (offset: number, text: string): void =>
    file.set(new TextEncoder().encode(text), offset);
  tag(0, 'RIFF');
  header.setUint32(4, file.length - 8, true);
  tag(8, 'WAVEfmt ');
  header.setUint32(16, 16, true); // length of the format block
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // channels
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * 2, true); // bytes a second
  header.setUint16(32, 2, true); // bytes a sample
  header.setUint16(34, 16, true); // bits a sample
  tag(36, 'data');
  header.setUint32(40, pcm.byteLength, true);
  new Int16Array(file.buffer, HEADER_BYTES).set(pcm);
  return file;
}
