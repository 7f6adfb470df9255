/** A response that is JSON text already. It saves parsing rows only to serialize them again. */
export class SerializedJson<Value> {
  /** Carries the type of the encoded value. It is never set. */
  declare readonly valueType: Value;

  constructor(readonly text: string) {}
}
