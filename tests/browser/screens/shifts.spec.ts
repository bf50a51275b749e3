import { test } from "../support";
import { clickButton, expectText, openFromMore, openTab } from "../support/navigation";

const MANAGER = "manager@example.com";

test("Attendance and a shift", async ({ page, t, signIn, network, capture }) => {
  await signIn(MANAGER);
  await openTab(page, t("team.title"));
  await expectText(page, t("shifts.attendance.onShiftNow"));
  await capture("shifts/attendance");

  await clickButton(page, /Jonas/);
  await expectText(page, t("shifts.detail.stillOpen"));
  await capture("shifts/detail-open");
  await clickButton(page, t("shifts.detail.void"));
  await page.getByLabel(t("common.reason")).fill("Clocked in by mistake on a day off");
  await capture("shifts/void");
  await clickButton(page, t("shifts.detail.void"));
  await expectText(page, t("shifts.detail.voidedMessage"));
  await capture("shifts/detail-voided");

  await clickButton(page, t("common.back"));
  await clickButton(page, t("common.previousDay"));
  await expectText(page, t("shifts.label.needsReview"));
  await capture("shifts/attendance-history");

  await network.fail("/shifts/attendance");
  await clickButton(page, t("common.previousDay"));
  await expectText(page, t("common.errorState.title"));
  await capture("shifts/attendance-error");
  await network.restore();
  await network.hang("/shifts/attendance");
  await clickButton(page, t("common.previousDay"));
  await capture("shifts/attendance-loading");
});

test("Attendance before anyone is in", async ({ page, t, server, signIn, capture }) => {
  await server.setClock("2027-01-12T03:00:00Z");
  await server.runJobs();
  await signIn(MANAGER);
  await openTab(page, t("team.title"));
  await expectText(page, t("shifts.attendance.emptyTodayTitle"));
  await capture("shifts/attendance-empty");

  await clickButton(page, t("shifts.attendance.reviewCount", { count: 3 }));
  await expectText(page, t("shifts.review.ownShift"));
  await capture("shifts/review-queue");
});

test("Reviewing a shift", async ({ page, t, signIn, capture }) => {
  await signIn(MANAGER);
  await openTab(page, t("team.title"));
  await clickButton(page, t("shifts.attendance.reviewCount", { count: 1 }));
  await expectText(page, t("shifts.review.explanation"));
  await clickButton(page, /Tomas/);
  await expectText(page, t("shifts.detail.needsReview"));
  await capture("shifts/detail-flagged");
  await clickButton(page, t("shifts.review.approve"));
  await capture("shifts/approve");
  await clickButton(page, t("common.cancel"));

  await clickButton(page, t("shifts.detail.correct"));
  await expectText(page, t("shifts.editor.nextDay"));
  await capture("shifts/correct");
  await clickButton(page, t("shifts.editor.finish"));
  await page.getByTestId("hour-17").click();
  await page.getByTestId("minute-45").click();
  await clickButton(page, t("common.done"));
  await page.getByLabel(t("common.reason")).fill("Confirmed with Tomas");
  await clickButton(page, t("shifts.editor.save"));
  await expectText(page, t("shifts.detail.history"));
  await capture("shifts/detail-corrected", { height: 1000 });

  await clickButton(page, t("common.back"));
  await expectText(page, t("shifts.review.emptyTitle"));
  await capture("shifts/review-empty");
});

test("Adding a shift", async ({ page, t, signIn, capture }) => {
  await signIn(MANAGER);
  await openTab(page, t("team.title"));
  await clickButton(page, t("shifts.editor.addTitle"));
  await clickButton(page, t("shifts.editor.save"));
  await expectText(page, t("shifts.editor.memberRequired"));
  await capture("shifts/add-invalid");

  await clickButton(page, t("shifts.editor.chooseMember"));
  await page.getByRole("radio", { name: /Marta/ }).click();
  await page.getByLabel(t("common.reason")).fill("Opened up early");
  await clickButton(page, t("shifts.editor.save"));
  await expectText(page, t("errors.shift_overlap"));
  await capture("shifts/add-overlap");
});

test("My hours", async ({ page, t, signIn, capture }) => {
  for (const name of ["staff", "tomas"]) {
    await signIn(`${name}@example.com`);
    await openFromMore(page, t, "myHours");
    if (name === "staff") {
      await expectText(page, t("shifts.myHours.emptyTitle"));
      await capture("shifts/my-hours-empty");
    }
    await clickButton(page, t("shifts.myHours.previousWeek"));
    await expectText(
      page,
      t(name === "staff" ? "shifts.label.corrected" : "shifts.label.needsReview"),
    );
    await capture(`shifts/my-hours-${name}`);
  }
  await clickButton(page, t("shifts.label.needsReview"));
  await clickButton(page, t("shifts.note.replace"));
  await capture("shifts/note");
});
