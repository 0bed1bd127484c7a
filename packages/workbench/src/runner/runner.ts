export class Runner {
  static async open(..._parts: unknown[]): Promise<Runner> {
    return new Runner();
  }
}
