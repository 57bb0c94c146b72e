import {and, desc, eq, like, notInArray, sql} from 'drizzle-orm';
import type {FlightPlan} from '../../../model/travel/flightPlan';
import {type MosqueList, roundCoordinates} from '../../../model/travel/mosques';
import {
  cachedMosqueListSchema,
  flightPlanSchema,
} from '../../../model/travel/schemas';
import type {Connection} from '../Database';
import {travelCache} from '../schema';

const MAX_MOSQUE_LIST_COUNT = 10;
const MOSQUE_KEY_PREFIX = 'mosques:';
const FLIGHT_KEY = 'flight';

const isMosqueRow = like(travelCache.key, `${MOSQUE_KEY_PREFIX}%`);
// Drizzle throws on a payload that is not JSON.
const hasJsonPayload = sql`json_valid(${travelCache.payload})`;
// Insertion order, unlike `fetchedAt`, survives a change of the phone's clock.
const latestFirst = desc(sql`rowid`);

async function replaceRow(
  connection: Connection,
  row: typeof travelCache.$inferInsert,
): Promise<void> {
  await connection.delete(travelCache).where(eq(travelCache.key, row.key));
  await connection.insert(travelCache).values(row);
}

/** Latest first. Skips invalid rows. */
export async function readMosqueLists(
  connection: Connection,
): Promise<MosqueList[]> {
  const rows = await connection
    .select()
    .from(travelCache)
    .where(and(isMosqueRow, hasJsonPayload))
    .orderBy(latestFirst);
  return rows.flatMap(
    ({payload, fetchedAt}) =>
      cachedMosqueListSchema.safeParse({...Object(payload), fetchedAt}).data ??
      [],
  );
}

/** Evicts the oldest lists beyond `MAX_MOSQUE_LIST_COUNT`, and never the flight. */
export async function saveMosqueList(
  connection: Connection,
  {fetchedAt, ...payload}: MosqueList,
): Promise<void> {
  const {latitude, longitude} = roundCoordinates(payload.center);
  const key = `${MOSQUE_KEY_PREFIX}${latitude},${longitude}`;
  await replaceRow(connection, {key, payload, fetchedAt});

  const retainedKeys = connection
    .select({key: travelCache.key})
    .from(travelCache)
    .where(isMosqueRow)
    .orderBy(latestFirst)
    .limit(MAX_MOSQUE_LIST_COUNT);
  await connection
    .delete(travelCache)
    .where(and(isMosqueRow, notInArray(travelCache.key, retainedKeys)));
}

/** Null when no valid flight is stored. */
export async function readFlightPlan(
  connection: Connection,
): Promise<FlightPlan | null> {
  const row = await connection
    .select()
    .from(travelCache)
    .where(and(eq(travelCache.key, FLIGHT_KEY), hasJsonPayload))
    .get();
  return flightPlanSchema.safeParse(row?.payload).data ?? null;
}

export function replaceFlightPlan(
  connection: Connection,
  plan: FlightPlan,
  savedAt: Date,
): Promise<void> {
  return replaceRow(connection, {
    key: FLIGHT_KEY,
    payload: plan,
    fetchedAt: savedAt.toISOString(),
  });
}

export async function deleteFlightPlan(connection: Connection): Promise<void> {
  await connection.delete(travelCache).where(eq(travelCache.key, FLIGHT_KEY));
}
