import type {TrackingPause} from '../../../model/progress/trackingPause';
import type {Connection} from '../Database';
import {trackingPauses} from '../schema';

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
  if (pauses.length > 0) {
    await connection.insert(trackingPauses).values(pauses);
  }
}
