/** A request that is turned down, with the Korean message that the parent sees. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', '찾을 수 없어요. 이미 삭제되었을 수 있어요.');
export const invalid = (field: string, message: string): Refusal =>
  new Refusal(400, 'invalid_input', message, field);

export function found<T>(row: T | null | undefined): T {
  if (row == null) throw notFound();
  return row;
}
