export class Files {
  static async open(..._parts: unknown[]): Promise<Files> {
    return new Files();
  }
}
