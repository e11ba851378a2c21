import { createSqliteDatabase } from "@/database/sqlite/createSqliteDatabase";
import { openNodeSqlDriver } from "@/dev/node/nodeSqlDriver";
import { seedLibrary } from "@/dev/seed/seedLibrary";
import { FIRST_PAGE, START_MS } from "@/test/database/builders";

test("seeds the requested numbers of flights and notes, all in the past", async () => {
  const database = createSqliteDatabase(openNodeSqlDriver);

  await seedLibrary(database, { flightCount: 3, noteCount: 20, nowMs: START_MS, seed: 1 });

  const flights = await database.flights.listCompleted(FIRST_PAGE);
  const notes = await database.notes.search("", FIRST_PAGE);
  expect([flights.length, notes.length]).toEqual([3, 20]);
  expect(Math.max(flights[0].startedAtMs, notes[0].createdAtMs)).toBeLessThan(START_MS);
});
