export class Keys {
  static async open(..._parts: unknown[]): Promise<Keys> {
    return new Keys();
  }
}
