/** Adds `option` to `selection` or removes it. The result keeps the order of `options`. */
export function toggleSelection<Option>(
  options: readonly Option[],
  selection: readonly Option[],
  option: Option,
): Option[] {
  return options.filter(
    candidate => selection.includes(candidate) !== (candidate === option),
  );
}
