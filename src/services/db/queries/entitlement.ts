import type {Entitlement} from '../../../model/entitlement/entitlement';
import type {Connection} from '../Database';
import {entitlement} from '../schema';
import {SINGLETON_ID} from '../schema/constraints';
import {omitId} from './omitId';

export async function readEntitlement(
  connection: Connection,
): Promise<Entitlement | null> {
  const row = await connection.select().from(entitlement).get();
  return row ? omitId(row) : null;
}

export async function saveEntitlement(
  connection: Connection,
  fields: Entitlement,
): Promise<void> {
  await connection
    .insert(entitlement)
    .values({...fields, id: SINGLETON_ID})
    .onConflictDoUpdate({target: entitlement.id, set: fields});
}
