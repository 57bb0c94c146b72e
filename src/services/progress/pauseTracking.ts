import type {LocalDate} from '../../model/calendar/localDate';
import {
  type PauseDates,
  truncatePauses,
  upsertPause,
} from '../../model/progress/pauseRules';
import type {TrackingPause} from '../../model/progress/trackingPause';
import {
  listTrackingPauses,
  replaceTrackingPauses,
} from '../db/queries/trackingPauses';
import type {Services} from '../Services';

export interface PauseRequest extends PauseDates {
  /** Omitted for a new pause. */
  id?: string;
}

function updatePauses(
  {database}: Services,
  transformPauses: (pauses: TrackingPause[]) => TrackingPause[],
): Promise<void> {
  return database.write(async connection =>
    replaceTrackingPauses(
      connection,
      transformPauses(await listTrackingPauses(connection)),
    ),
  );
}

export function savePause(
  services: Services,
  {id = services.createUuid(), startDate, endDate}: PauseRequest,
): Promise<void> {
  return updatePauses(services, pauses =>
    upsertPause(pauses, {id, startDate, endDate}),
  );
}

export function removePause(services: Services, id: string): Promise<void> {
  return updatePauses(services, pauses =>
    pauses.filter(pause => pause.id !== id),
  );
}

/** `resumeDate` is the first date that counts again. */
export function resumeTracking(
  services: Services,
  resumeDate: LocalDate,
): Promise<void> {
  return updatePauses(services, pauses => truncatePauses(pauses, resumeDate));
}
