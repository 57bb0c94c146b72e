import {eq} from 'drizzle-orm';
import type {IqamaOffset} from '../../../model/schedule/iqama';
import type {Connection} from '../Database';
import {iqamaOffsets} from '../schema';

export function listIqamaOffsets(
  connection: Connection,
): Promise<IqamaOffset[]> {
  return connection.select().from(iqamaOffsets).all();
}

export async function saveIqamaOffset(
  connection: Connection,
  offset: IqamaOffset,
): Promise<void> {
  await connection
    .insert(iqamaOffsets)
    .values(offset)
    .onConflictDoUpdate({target: iqamaOffsets.prayer, set: offset});
}

export async function deleteIqamaOffset(
  connection: Connection,
  prayer: IqamaOffset['prayer'],
): Promise<void> {
  await connection.delete(iqamaOffsets).where(eq(iqamaOffsets.prayer, prayer));
}

export async function replaceIqamaOffsets(
  connection: Connection,
  offsets: readonly IqamaOffset[],
): Promise<void> {
  await connection.delete(iqamaOffsets);
  for (const offset of offsets) {
    await saveIqamaOffset(connection, offset);
  }
}
