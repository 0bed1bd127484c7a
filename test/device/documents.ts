import type { Documents, PickedDocument } from '@shellhaul/workbench/documents';
import { checkDocumentSize } from '@shellhaul/workbench/documents';

export class FakeDocuments implements Documents {
  readonly shared: { name: string; text: string }[] = [];
  private next: PickedDocument | null = null;

  /** Sets what the user picks the next time that the picker opens. */
  willPick(name: string, content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.next = { name, bytes };
  }

  async pick(maxBytes: number): Promise<PickedDocument | null> {
    const picked = this.next;
    this.next = null;
    if (picked) {
      checkDocumentSize(picked.name, picked.bytes.length, maxBytes);
    }
    return picked;
  }

  async share(name: string, text: string): Promise<void> {
    this.shared.push({ name, text });
  }

  async eraseShared(): Promise<void> {
    this.shared.length = 0;
  }
}
