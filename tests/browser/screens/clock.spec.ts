import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { addMember, createUnpinnedBusiness } from "@/tests/support/business";
import { signInMember } from "@/tests/support/member";

import { expect, test } from "../support";
import { clickButton, expectText, pickLocation } from "../support/navigation";

const STAFF = "staff@example.com";
const OLD_TOWN = { location: "Old Town café" };
/** The search timeout and a margin. */
const NO_FIX_TIMEOUT_MS = 25_000;

async function openClockIn(page: Page, t: TFunction) {
  await clickButton(page, t("clock.clockIn"), { exact: true });
  await expectText(page, t("clock.privacy"));
}

test("Clock in follows the position", async ({
  page,
  t,
  server,
  signIn,
  device,
  network,
  capture,
}) => {
  await device.setPosition(null);
  await device.setAccuracy(10);
  await signIn(STAFF);
  await openClockIn(page, t);
  await capture("clock/searching");

  await device.setDistance(400, 54);
  await expectText(page, t("clock.status.tooFar.badge"));
  await capture("clock/too-far");
  await device.setDistance(12_000, 190);
  await expectText(page, "12 km");
  await capture("clock/very-far");

  await device.setDistance(60, 50);
  await device.setAccuracy(140);
  await expectText(page, t("clock.status.imprecise.title"));
  await capture("clock/imprecise");

  await device.setAccuracy(10);
  await expectText(page, t("clock.status.onSite.title", OLD_TOWN));
  await capture("clock/on-site");

  await network.fail("/shifts/clock-in");
  await clickButton(page, t("clock.clockIn"), { exact: true });
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("clock/failed");

  await network.restore();
  await server.rewindClock();
  await clickButton(page, t("clock.clockIn"), { exact: true });
  await expectText(page, t("clock.card.onShiftSince", { time: "08:52" }));
  await capture("clock/clocked-in");
});

test("Clock in explains each device blocker", async ({ page, t, signIn, device, capture }) => {
  await device.setPermission("location", "undetermined");
  await signIn(STAFF);
  await openClockIn(page, t);
  for (const permission of ["undetermined", "denied", "blocked", "approximate"] as const) {
    await device.setPermission("location", permission);
    await expectText(page, t(`clock.blocker.${permission}.message`, OLD_TOWN));
    await capture(`clock/permission-${permission}`);
  }

  await device.setPermission("location", "granted");
  await device.setMocked(true);
  await expectText(page, t("clock.blocker.mocked.title"));
  await capture("clock/mocked");

  await device.setLocationServicesEnabled(false);
  await expectText(page, t("clock.blocker.servicesOff.title"));
  await capture("clock/services-off");

  await device.setOnline(false);
  await expectText(page, t("clock.blocker.offline.message"));
  await capture("clock/offline");
});

for (const reason of ["noFix", "stale"] as const) {
  test(`Clock in times out as ${reason}`, async ({ page, t, signIn, device, capture }) => {
    await (reason === "noFix" ? device.setPosition(null) : device.setFixAge(60_000));
    await signIn(STAFF);
    await openClockIn(page, t);
    await expectText(page, t(`clock.blocker.${reason}.title`), NO_FIX_TIMEOUT_MS);
    await capture(`clock/${reason === "noFix" ? "no-fix" : reason}`);
  });
}

test("Clock in without a pin", async ({ page, t, server, signIn, capture }) => {
  const owner = await createUnpinnedBusiness(server, "nida@example.com");
  await addMember(server, owner, "paulius@example.com", "staff");
  for (const [role, email] of Object.entries({ owner: "nida", staff: "paulius" })) {
    await signIn(`${email}@example.com`);
    await openClockIn(page, t);
    await expectText(page, t("clock.blocker.noPin.title"));
    await capture(`clock/no-pin-${role}`);
  }
});

for (const [name, locationName] of Object.entries({
  here: "Old Town café",
  elsewhere: "Riverside kiosk",
})) {
  test(`Clock in when already on shift ${name}`, async ({ page, t, server, signIn, capture }) => {
    await signIn("owner@example.com");
    await pickLocation(page);
    await openClockIn(page, t);
    await (await signInMember(server, "owner@example.com", locationName)).clockIn();
    await clickButton(page, t("clock.clockIn"), { exact: true });
    const reason = name === "here" ? "alreadyHere" : "alreadyElsewhere";
    await expectText(page, t(`clock.blocker.${reason}.title`, { location: locationName }));
    await capture(`clock/already-${name}`);
  });
}

test("Clock out", async ({ page, t, server, signIn, device, capture }) => {
  await (await signInMember(server, STAFF)).clockIn();
  await server.setClock("2027-01-11T09:06:30Z");
  await device.setDistance(25);
  await signIn(STAFF);
  await expectText(page, t("clock.card.onShiftSince", { time: "08:52" }));
  await capture("clock/card-on-shift");

  await clickButton(page, t("clock.clockOut"), { exact: true });
  await expectText(page, t("clock.out.unfinishedTasks"));
  await expectText(page, t("clock.out.onSite.title"));
  await capture("clock/out-on-site");
  await device.setDistance(3000);
  await expectText(page, t("clock.out.offSite.message"));
  await capture("clock/out-off-site");
  await device.setPermission("location", "denied");
  await expectText(page, t("clock.allowLocation"));
  await capture("clock/out-no-position");

  await device.setOnline(false);
  await expectText(page, t("clock.card.clockOutOffline"));
  await capture("clock/out-offline");
  await clickButton(page, t("common.back"), { exact: true });
  await capture("clock/card-offline");
});

test("The status card after a failed load", async ({ page, t, signIn, network, capture }) => {
  await network.fail("/shifts/current");
  await signIn(STAFF);
  await expectText(page, t("clock.card.loadFailed"));
  await capture("clock/card-error");
});
