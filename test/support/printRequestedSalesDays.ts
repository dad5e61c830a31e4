// Run in a child process, because a Jest test cannot change the process's time zone.
// Connects and refreshes at each ISO time in the arguments, and prints the requested days of each as JSON.
import { loadAppContext } from "../../src/Services/loadAppContext";
import { connectSales } from "../../src/Services/Sales/Connection";
import { syncSalesReports } from "../../src/Services/Sales/syncSalesReports";
import { createFakeDependencies } from "../fakes/FakeDependencies";
import { generateSalesCredentials } from "../fakes/SalesKeys";
import { createScriptedCatalog } from "../fakes/ScriptedCatalog";

const listRequestedDays = async (time: string): Promise<string[]> => {
  const fakes = await createFakeDependencies(createScriptedCatalog);
  fakes.clock.advance(Date.parse(time) - fakes.clock.getNow());
  fakes.fakeSalesApi.credentials = generateSalesCredentials();
  const context = await loadAppContext(fakes);
  await connectSales(context, fakes.fakeSalesApi.credentials);
  await syncSalesReports(context);
  return fakes.fakeSalesApi.requests.map((request) => request.day);
};

void Promise.all(process.argv.slice(2).map(listRequestedDays)).then((days) => console.log(JSON.stringify(days)));
