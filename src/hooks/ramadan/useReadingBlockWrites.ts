import type {ReadingBlockDraft} from '../../model/ramadan/readingBlock';
import {
  removeReadingBlock,
  reuseReadingBlocks,
  saveReadingBlock,
} from '../../services/ramadan/readingBlocks';
import {useWrite, type Write} from '../useWrite';

export function useSaveReadingBlock(): Write<ReadingBlockDraft> {
  return useWrite(saveReadingBlock);
}

export function useRemoveReadingBlock(): Write<string> {
  return useWrite(removeReadingBlock);
}

export function useReuseReadingBlocks(): Write<number> {
  return useWrite(reuseReadingBlocks);
}
