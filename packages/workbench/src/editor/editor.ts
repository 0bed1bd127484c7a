export class Editor {
  static async open(..._parts: unknown[]): Promise<Editor> {
    return new Editor();
  }
}
