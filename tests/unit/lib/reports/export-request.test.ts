import { buildExportRequest } from "@/lib/reports/export-request";

const FILTER = {
  locationId: "site",
  from: "2027-01-04",
  to: "2027-01-10",
  allLocations: false,
  scopeName: "Old Town café",
};

test("a member filter reaches the query and the file name", () => {
  const member = { membershipId: "ruta", displayName: "Rūta K." };
  expect(buildExportRequest("hours", "csv", { ...FILTER, member })).toEqual({
    path: "/reports/hours?locationId=site&from=2027-01-04&to=2027-01-10&allLocations=false&membershipId=ruta&format=csv",
    fileName: "hours-report_old-town-cafe_ruta-k_2027-01-04_2027-01-10.csv",
    mimeType: "text/csv",
  });
});

test("a location's name cannot add a directory to the file name", () => {
  const { fileName } = buildExportRequest("tasks", "pdf", { ...FILTER, scopeName: "../Bar 24/7" });
  expect(fileName).toBe("task-report_bar-24-7_2027-01-04_2027-01-10.pdf");
});
