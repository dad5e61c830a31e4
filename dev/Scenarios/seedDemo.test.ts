import { loadAppContext } from "../../src/Services/loadAppContext";
import { listTrackingSummaries } from "../../src/Services/Tracking/listTrackingSummaries";
import { createFakeDependencies } from "../../test/fakes/FakeDependencies";
import { createDemoCatalog } from "../Catalog/DemoCatalog";
import { seedDemo } from "./seedDemo";

test("the demo tracks rising, falling and unranked apps", async () => {
  const fakes = await createFakeDependencies(createDemoCatalog);
  const context = await loadAppContext(fakes);

  await seedDemo(fakes, context);

  const rows = listTrackingSummaries(context, null).map(({ app, bestSeries }) => [
    app.name,
    bestSeries?.previous?.rank,
    bestSeries?.latest.rank,
  ]);
  expect(rows).toEqual([
    ["Nimbus Weather", 8, 3],
    ["Inkwell Notes", 15, 19],
    ["Streakline", 69, 46],
    ["Tidewise", null, null],
    ["Darkframe: RAW Editor", 9, 8],
  ]);
});
