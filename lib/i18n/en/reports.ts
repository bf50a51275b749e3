export const texts = {
  title: "Reports",
  period: "Period",
  from: "From",
  to: "To",
  periods: {
    thisWeek: "This week",
    lastWeek: "Last week",
    thisMonth: "This month",
    lastMonth: "Last month",
    custom: "Custom dates",
  },
  hours: {
    tab: "Hours",
    title: "Hours report",
    member: "Member",
    memberHint: "People with shifts in this period",
    everyone: "Everyone",
    counted: "Hours worked",
    shifts: "Shifts",
    shiftCount_one: "{{count}} shift",
    shiftCount_other: "{{count}} shifts",
    review: "{{duration}} awaiting review",
    reviewShifts_one: "{{count}} shift isn't in the total until it's approved.",
    reviewShifts_other: "{{count}} shifts aren't in the total until they're approved.",
    openShifts_one: "{{count}} open shift isn't counted yet.",
    openShifts_other: "{{count}} open shifts aren't counted yet.",
    byMember: "By member",
    emptyTitle: "No shifts in this period",
    emptyMessage: "Choose another period to see hours.",
  },
  tasks: { tab: "Tasks", title: "Task report" },
  compliance: { tab: "Food safety", title: "Food safety record" },
  contents: {
    title: "In this export",
    outcomes: {
      title: "Every task",
      detail: "Done on time, late, overdue or skipped, with who did it and when.",
    },
    signOffs: {
      title: "Checklists and proof",
      detail: "Checklist progress, whether a photo was taken, and reasons for skipping.",
    },
    readings: {
      title: "Temperature readings",
      detail: "Each with its limits. Fails are highlighted with their corrective action.",
    },
    checks: {
      title: "Cleaning and safety checks",
      detail: "Signed, late, skipped and missed, with every sign-off.",
    },
    corrections: {
      title: "Corrections",
      detail: "Readings marked as mistakes and withdrawn sign-offs stay on record.",
    },
  },
  export: {
    start: "Export {{format}}",
    preparing: "Preparing the file…",
    downloading: "Downloading…",
    failed: "Couldn't export",
  },
};

export const errors = {
  report_range_reversed: "The end date is before the start date.",
  report_range_too_long: "A report covers {{maxDayCount}} days at most. Choose a shorter period.",
};
