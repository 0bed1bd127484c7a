export class Terminals {
  static async open(..._parts: unknown[]): Promise<Terminals> {
    return new Terminals();
  }
}
