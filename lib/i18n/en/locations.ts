export const texts = {
  title: "All locations",
  overview: {
    totals: { onShift: "On shift", tasksDone: "Tasks done", overdue: "Overdue" },
    current: "Selected",
    onShift: "On shift: {{names}}",
    nobodyOnShift: "Nobody is on shift",
    tasksDone_one: "{{done}} of {{count}} task done",
    tasksDone_other: "{{done}} of {{count}} tasks done",
    noTasks: "No tasks today",
    allClear: "Nothing needs attention",
    temperatureFailCount_one: "{{count}} temperature fail",
    temperatureFailCount_other: "{{count}} temperature fails",
    overdueTaskCount_one: "{{count}} task overdue",
    overdueTaskCount_other: "{{count}} tasks overdue",
    reviewShiftCount_one: "{{count}} shift to review",
    reviewShiftCount_other: "{{count}} shifts to review",
    openQuestionCount_one: "{{count}} open question",
    openQuestionCount_other: "{{count}} open questions",
  },
  setup: {
    title: "Get set up",
    done: "Done",
    pin: { title: "Set the pin", hint: "So that people can clock in" },
    team: { title: "Invite your team", hint: "By email or with a code" },
    task: { title: "Plan a task", hint: "Once, or on a schedule" },
  },
  accessLost: "You no longer have access to {{location}}.",
  add: {
    title: "Add a location",
    nameHint: "It gets its own team, tasks and records.",
    name: "Location name",
  },
};

export const errors = {
  too_many_locations: "A business can have {{limit}} locations at most.",
};
