export const texts = {
  title: "Modules",
  plan: "Plan",
  names: { free: "Free plan", paid: "Paid plan" },
  peopleUsage: "Plan usage: {{used}} of {{limit}}",
  people: "Active people",
  usage: "{{used}} of {{limit}}",
  countingRule:
    "Someone at several locations counts once. Robots, equipment and pending invites don't count.",
  limitTitle: "Plan limit reached",
  limitMessage: "Your plan's limit on active people is {{limit}}. Deactivate someone to make room.",
  businessId: "Business ID",
  copyBusinessId: "Copy the business ID",
  foodSafety: "Food safety",
  modules: {
    temperatureLog: {
      name: "Temperature log",
      description: "Fridge and freezer readings, with an alert when one fails.",
    },
    cleaningSchedule: {
      name: "Cleaning schedule",
      description: "Cleaning tasks with a signed record.",
    },
    safetyChecks: {
      name: "Safety checks",
      description: "Routine checks with a signed record.",
    },
  },
  oneAtATime: "One at a time",
  recordsKept:
    "Modules apply to every location. Switching one off hides it, and its records can still be exported.",
  swapTitle: "Switch to “{{name}}”?",
  swapMessage:
    "The free plan has one module at a time, so the current one will be switched off. Its records can still be exported.",
  swap: "Switch module",
};

export const errors = {
  plan_limit_reached: "Plan limit reached.",
  module_disabled: "This module is switched off. An owner can switch it on in Modules.",
};
