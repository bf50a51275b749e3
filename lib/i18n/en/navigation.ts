export const texts = {
  tabs: {
    Today: "Today",
    Tasks: "Tasks",
    Team: "Team",
    Handbook: "Handbook",
    FoodSafety: "Food safety",
    More: "More",
  },
  switcher: { title: "Your locations" },
  allLocations: "All locations",
  more: {
    manage: "Manage",
    questions: "Questions",
    reports: "Reports",
    checklists: "Checklists",
    business: "Business",
    locationSettings: "Location settings",
    modules: "Modules",
    personal: "My work",
    myHours: "My hours",
    ask: "My questions",
    settings: "Settings",
  },
};

export const errors = {};
