export const texts = {
  clockIn: "Clock in",
  clockOut: "Clock out",
  privacy: "Your location is read only when you clock in or out.",
  distance: "Distance to the site",
  accuracy: "GPS accuracy",
  accuracyUnknown: "Unknown",
  allowLocation: "Allow location",
  setPin: "Set the pin",
  backToToday: "Back to Today",
  clockedIn: "Clocked in at {{time}}",
  card: {
    offShift: "Off shift",
    morning: "Good morning",
    afternoon: "Good afternoon",
    evening: "Good evening",
    onShiftSince: "On shift since {{time}}",
    atLocation: "At {{location}}",
    clockInOffline: "Clocking in needs a connection.",
    clockOutOffline: "Clocking out needs a connection.",
    loadFailed: "Couldn't check your shift",
    checkAgain: "Check again",
  },
  status: {
    onSite: {
      badge: "On site",
      title: "You're at {{location}}",
      message: "Your shift starts the moment you tap.",
    },
    tooFar: {
      badge: "Too far away",
      title: "About {{remaining}} to go",
      message: "The button turns on as you arrive.",
    },
    imprecise: {
      badge: "Weak signal",
      title: "Location not precise, step outside or wait",
      message: "Clocking in needs an accuracy of 100 m or better.",
    },
    searching: {
      badge: "Searching",
      title: "Finding your position",
      message: "This usually takes a few seconds.",
    },
  },
  blocker: {
    undetermined: {
      title: "Clock in with your location",
      message:
        "Crewmark checks that you're at {{location}} when you clock in or out. It never follows you during or after your shift.",
    },
    denied: {
      title: "Location is needed to clock in",
      message:
        "Without it Crewmark can't tell that you're at {{location}}. Choose to allow it while using the app.",
    },
    blocked: {
      title: "Allow location to clock in",
      message:
        "Crewmark checks that you're at {{location}}. Turn on location for Crewmark, then come back.",
    },
    servicesOff: {
      title: "Your phone's location is off",
      message: "Turn on Location Services in your phone's settings, then come back.",
    },
    approximate: {
      title: "Turn on Precise Location",
      message:
        "An approximate position can be kilometers off. In Crewmark's settings, open Location and turn on Precise Location.",
    },
    noFix: {
      title: "Can't find your position",
      message: "Move near a window or step outside, and keep Wi-Fi on. Then try again.",
    },
    stale: {
      title: "Your position is out of date",
      message:
        "Step outside and try again. If this keeps happening, set your phone's date and time to automatic.",
    },
    mocked: {
      title: "Your position is simulated",
      message:
        "Another app is setting this phone's location. Turn off the mock location app in Developer options, then try again.",
    },
    noPin: {
      title: "This location has no pin yet",
      message:
        "Nobody can clock in until the owner marks {{location}} on the map. Until then a manager can add your shift by hand.",
    },
    noPinOwner: {
      title: "This location has no pin yet",
      message: "Mark {{location}} on the map, and your team can clock in.",
    },
    offline: {
      title: "You're offline",
      message:
        "Clocking in needs a connection, so that your start time is exact. You can continue when you're back online.",
    },
    alreadyHere: {
      title: "You're already clocked in",
      message: "Your shift at {{location}} started at {{time}}.",
    },
    alreadyElsewhere: {
      title: "You're clocked in at {{location}}",
      message: "That shift started at {{time}}. Clock out of it before you start one here.",
    },
  },
  out: {
    timeWorked: "Time worked",
    onSite: { title: "On site", message: "{{distance}} from the pin" },
    searching: { title: "Finding your position", message: "You can clock out without it." },
    offSite: {
      title: "Off site",
      message: "You can clock out, and a manager will review the shift. Where you are isn't saved.",
    },
    noPosition: {
      title: "No position",
      message: "You can clock out, and a manager will review the shift.",
    },
    unfinishedTasks: "Unfinished tasks",
    due: "Due {{time}}",
    overdue: "Overdue since {{time}}",
    done: "Clocked out after {{duration}}",
    doneFlagged: "Clocked out. A manager will review this shift.",
    addNote: "Add note",
    noShiftTitle: "You're not on shift",
    noShiftMessage: "Your last shift has already ended. You can find it in My hours.",
  },
};

export const errors = {
  geofence_not_set: "This location has no pin yet. Ask the owner to set it.",
  position_mocked: "Your position is simulated. Turn off the mock location app.",
  position_stale: "Your position is out of date. Wait a moment and try again.",
  position_imprecise: "Location not precise, step outside or wait.",
  outside_geofence: "You're outside this location's zone. Move closer and try again.",
  shift_already_open: "You're already clocked in.",
};
