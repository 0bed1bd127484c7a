import { joinBytes } from '../join-bytes';

const NEWLINE = 0x0A;

export interface MessageListener {
  onMessage: (words: string[]) => void;
  /** Bytes that an `output` message announced, with their place in the run's output. */
  onOutput: (bytes: Uint8Array, offset: number) => void;
  /** All other bytes. */
  onText: (bytes: Uint8Array) => void;
}

/**
 * Reads what a run's script says. A message is the marker, some words and a newline. After
 * `output OFFSET LENGTH` come that many bytes, which are never searched for messages: so nothing
 * that a supervised command prints can pass for its outcome.
 */
export class MessageReader {
  private readonly marker: Uint8Array;
  private unfinished = new Uint8Array(0);
  private output = { offset: 0, end: 0 };

  constructor(marker: string, private readonly listener: MessageListener) {
    this.marker = new TextEncoder().encode(`${marker} `);
  }

  read(chunk: Uint8Array): void {
    let bytes = joinBytes([this.unfinished, chunk]);
    for (let taken = this.take(bytes); taken > 0; taken = this.take(bytes)) {
      bytes = bytes.subarray(taken);
    }
    this.unfinished = new Uint8Array(bytes);
  }

  /** What looked like the start of a message was text after all. */
  end(): void {
    if (this.unfinished.length > 0 && this.unfinished.length < this.marker.length) {
      this.listener.onText(this.unfinished);
    }
  }

  /** Hands on the first thing in `bytes`, and returns its length. 0 means that more must come. */
  private take(bytes: Uint8Array): number {
    if (bytes.length === 0) {
      return 0;
    }
    const { offset, end } = this.output;
    if (offset < end) {
      const output = bytes.subarray(0, end - offset);
      this.output.offset += output.length;
      this.listener.onOutput(output, offset);
      return output.length;
    }
    const textLength = this.findMarker(bytes);
    if (textLength > 0) {
      this.listener.onText(bytes.subarray(0, textLength));
      return textLength;
    }
    const lineLength = bytes.indexOf(NEWLINE) + 1;
    if (lineLength > 0) {
      this.takeMessage(bytes.subarray(this.marker.length, lineLength));
    }
    return lineLength;
  }

  private takeMessage(line: Uint8Array): void {
    const words = new TextDecoder().decode(line).trim().split(' ');
    if (words[0] === 'output') {
      this.output = { offset: Number(words[1]), end: Number(words[1]) + Number(words[2]) };
    } else {
      this.listener.onMessage(words);
    }
  }

  /** Where the marker starts, even if `bytes` end before it does. Without one, their length. */
  private findMarker(bytes: Uint8Array): number {
    const first = this.marker[0]!;
    for (let at = bytes.indexOf(first); at !== -1; at = bytes.indexOf(first, at + 1)) {
      if (this.marker.every((byte, index) => (bytes[at + index] ?? byte) === byte)) {
        return at;
      }
    }
    return bytes.length;
  }
}
