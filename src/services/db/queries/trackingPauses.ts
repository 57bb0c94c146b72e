import type {TrackingPause} from '../../../model/progress/trackingPause';
import type {Connection} from '../Database';
import {trackingPauses} from '../schema';
import {insertRows} from './insertRows';

export function listTrackingPauses(
  connection: Connection,
): Promise<TrackingPause[]> {
  return connection
    .select()
    .from(trackingPauses)
    .orderBy(trackingPauses.startDate)
    .all();
}

export async function replaceTrackingPauses(
  connection: Connection,
  pauses: TrackingPause[],
): Promise<void> {
  await connection.delete(trackingPauses);
  await insertRows(connection, trackingPauses, pauses);
}
