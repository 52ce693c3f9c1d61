/** The stored form of a typed value, or the reason why it was refused. */
export type ParseResult<Reason extends string> =
  { success: true; value: string } | { success: false; reason: Reason };
