// A NOTIFY payload must be shorter than 8,000 bytes, including the frame header.
const MAX_CHUNK_BYTES = 7900;
const FRAME_HEADER = /^(\S+) (\d+) /;

const isContinuationByte = (byte = 0) => (byte & 0b1100_0000) === 0b1000_0000;

/** Splits `text` into frames of the form `<senderId> <count of frames that follow> <chunk>`. */
export function splitIntoFrames(senderId: string, text: string): string[] {
  const bytes = Buffer.from(text);
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length;) {
    let end = start + MAX_CHUNK_BYTES;
    while (isContinuationByte(bytes[end])) end--;
    chunks.push(bytes.toString('utf8', start, end));
    start = end;
  }
  return chunks.map((chunk, index) => `${senderId} ${chunks.length - 1 - index} ${chunk}`);
}

/**
 * Returns a function that takes frames in order and returns the text after its last frame.
 * One buffer is enough because PostgreSQL delivers the notifications of a transaction contiguously.
 */
export function createFrameReader(ignoredSenderId: string): (frame: string) => string | null {
  let chunks: string[] = [];
  return (frame) => {
    const [header, senderId, followingCount] = FRAME_HEADER.exec(frame) ?? [];
    if (!header || senderId === ignoredSenderId) return null;
    chunks.push(frame.slice(header.length));
    if (followingCount !== '0') return null;
    const text = chunks.join('');
    chunks = [];
    return text;
  };
}
