/** Removes a singleton table's constant key, which is no part of the model. */
export function omitId<Row extends {id: number}>({
  id,
  ...fields
}: Row): Omit<Row, 'id'> {
  return fields;
}
