import type {LocalDate} from '../../model/calendar/localDate';
import {
  type PauseRequest,
  removePause,
  resumeTracking,
  savePause,
} from '../../services/progress/pauseTracking';
import {useWrite, type Write} from '../useWrite';

export function useSavePause(): Write<PauseRequest> {
  return useWrite(savePause);
}

export function useRemovePause(): Write<string> {
  return useWrite(removePause);
}

export function useResumeTracking(): Write<LocalDate> {
  return useWrite(resumeTracking);
}
