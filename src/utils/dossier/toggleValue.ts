/** Adds `value` to `selectedValues` or removes it. The result follows the order of `allValues`. */
export function toggleValue<Value>(
  allValues: readonly Value[],
  selectedValues: readonly Value[],
  value: Value,
): Value[] {
  return allValues.filter((candidate) => selectedValues.includes(candidate) !== (candidate === value));
}
