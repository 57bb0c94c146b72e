import {
  filterBlocksByYear,
  findReusableYear,
  type ReadingBlockDraft,
} from '../../model/ramadan/readingBlock';
import {
  deleteReadingBlock,
  listReadingBlocks,
  upsertReadingBlock,
} from '../db/queries/ramadan';
import type {Services} from '../Services';

export function saveReadingBlock(
  {database, createUuid}: Services,
  draft: ReadingBlockDraft,
): Promise<void> {
  return database.write(connection =>
    upsertReadingBlock(connection, {...draft, id: draft.id ?? createUuid()}),
  );
}

export function removeReadingBlock(
  {database}: Services,
  id: string,
): Promise<void> {
  return database.write(connection => deleteReadingBlock(connection, id));
}

/** Copies the latest earlier year's blocks to `hijriYear`, unless it already has blocks. */
export function reuseReadingBlocks(
  {database, createUuid}: Services,
  hijriYear: number,
): Promise<void> {
  return database.write(async connection => {
    const blocks = await listReadingBlocks(connection);
    const sourceYear = findReusableYear(blocks, hijriYear);
    if (sourceYear === null) {
      return;
    }
    for (const block of filterBlocksByYear(blocks, sourceYear)) {
      await upsertReadingBlock(connection, {
        ...block,
        id: createUuid(),
        hijriYear,
      });
    }
  });
}
