export class Transfers {
  static async open(..._parts: unknown[]): Promise<Transfers> {
    return new Transfers();
  }
}
