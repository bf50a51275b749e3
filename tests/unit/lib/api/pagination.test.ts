import { fetchAllPages } from "@/lib/api/pagination";

test("every page is fetched, following each cursor", async () => {
  const items = await fetchAllPages(async ({ cursor }) =>
    cursor === "second"
      ? { items: [3], nextCursor: null }
      : { items: [1, 2], nextCursor: "second" },
  );

  expect(items).toEqual([1, 2, 3]);
});
