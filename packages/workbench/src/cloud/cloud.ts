export interface Cloud {}

export async function openCloud(..._parts: unknown[]): Promise<Cloud> {
  return {};
}
