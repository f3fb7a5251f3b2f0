/**
 * Returns a getter that creates one value for each owner, such as a store for each session. The
 * value is released with its owner.
 */
export function memoizePerOwner<Owner extends object, Value extends object>(
  createValue: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>();
  return (owner) => {
    const value = values.get(owner) ?? createValue(owner);
    values.set(owner, value);
    return value;
  };
}
