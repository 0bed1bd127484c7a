export class Composer {
  static async open(..._parts: unknown[]): Promise<Composer> {
    return new Composer();
  }
}
