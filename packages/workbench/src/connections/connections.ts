export class Connections {
  static async open(..._parts: unknown[]): Promise<Connections> {
    return new Connections();
  }
}
