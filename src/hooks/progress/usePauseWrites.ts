import type {LocalDate} from '../../model/calendar/localDate';
import {
  type PauseRequest,
  removePause,
  resumeTracking,
  savePause,
  startPause,
} from '../../services/progress/pauseTracking';
import {useWrite, type Write} from '../useWrite';

export function useStartPause(): Write<LocalDate> {
  return useWrite(startPause);
}

export function useSavePause(): Write<PauseRequest> {
  return useWrite(savePause);
}

export function useRemovePause(): Write<string> {
  return useWrite(removePause);
}

export function useResumeTracking(): Write<LocalDate> {
  return useWrite(resumeTracking);
}
