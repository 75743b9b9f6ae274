import type { Files } from '@/phone/services';

/** A share sheet that keeps what it is given, and a picker that returns what the test chose. */
export class MemoryFiles implements Files {
  shared: { name: string; text: string; mimeType: string }[] = [];
  /** What the user picks. With null, they cancel. A `size` overrides that of the text. */
  chosen: { name: string; text: string; size?: number } | null = null;
  /** The step that rejects. */
  failing: 'share' | 'pick' | 'read' | null = null;
  reads = 0;

  async share(name: string, text: string, mimeType: string) {
    this.failIf('share');
    this.shared.push({ name, text, mimeType });
  }

  async pick() {
    this.failIf('pick');
    if (!this.chosen) return null;
    const { name, text, size = Buffer.byteLength(text) } = this.chosen;
    const readText = async () => {
      this.failIf('read');
      this.reads += 1;
      return text;
    };
    return { name, size, readText };
  }

  private failIf(step: MemoryFiles['failing']) {
    if (this.failing === step) throw new Error(`The phone failed to ${step} the file`);
  }
}
