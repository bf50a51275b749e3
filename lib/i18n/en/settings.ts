export const texts = {
  title: "Settings",
  account: "Account",
  name: "Name",
  language: "Language",
  business: "Business",
  businessName: "Business name",
  about: "About",
  version: "Version",
  notifications: {
    title: "Notifications",
    message: "Choose which notifications reach your phone. Everything still appears in Activity.",
    alwaysOn: "Always on",
    groups: {
      tasks: "Tasks",
      shifts: "Shifts",
      handbook: "Handbook",
      foodSafety: "Food safety",
    },
    kinds: {
      taskAssigned: "New task for me",
      taskReopened: "Task reopened",
      comment: "Comments",
      mention: "Mentions",
      reply: "Replies to me",
      shiftAutoClosed: "Shift closed automatically",
      shiftChanged: "My hours changed",
      questionEscalated: "Questions from the team",
      questionReplied: "Answers to my questions",
      translationRequested: "Translation requests",
      translationPublished: "Translation ready",
      temperatureFailed: "Temperature out of range",
    },
  },
  help: {
    title: "Help",
    clockIn: {
      title: "I can't clock in",
      text: "You need a connection and precise location, and you must be inside your location's zone. Step outside for a better signal. If it still fails, a manager can add the shift for you.",
    },
    clockOut: {
      title: "I forgot to clock out",
      text: "A shift closes by itself after 16 hours. Tell your manager when you finished, and they will correct it.",
    },
    offline: {
      title: "There is no connection",
      text: "Keep working. Checked steps, photos, comments and readings are saved on your phone and sent when you're back online.",
    },
    tasks: {
      title: "A task is missing",
      text: "Today shows the tasks given to you or to your role tags, at the location named at the top. Work after midnight belongs to the day before, until the location's day starts.",
    },
    email: {
      title: "I lost access to my email",
      text: "Ask your business's owner to contact whoever runs your Crewmark server. They can move your account to a new address.",
    },
  },
  privacy: {
    title: "Privacy",
    location: {
      title: "Your location",
      text: "Crewmark reads it only while you clock in or out, or set a location's pin, and never in the background. A clock position is saved with the shift.",
    },
    records: {
      title: "What is stored",
      text: "Your name, email, shifts, completed tasks, comments, photos, readings and questions are kept on the Crewmark server that your business uses.",
    },
    visibility: {
      title: "Who sees it",
      text: "Owners and your location's managers see your work records and email. Colleagues see your name and your activity on shared tasks and logs, but not your hours.",
    },
    tracking: {
      title: "No ads, no tracking",
      text: "The app has no advertising and no analytics. Location data is removed from photos.",
    },
    deletion: {
      title: "Deleting your account",
      text: "You can delete it in Settings. Work records stay with the business under your display name.",
    },
  },
  deleteAccount: {
    title: "Delete account",
    removedTitle: "What is deleted",
    removedText:
      "Your account and email address. You're signed out on every device and leave every team.",
    keptTitle: "What stays",
    keptText:
      "Your shifts, tasks, comments and readings stay with the business under your display name, because pay and inspection records depend on them.",
    soleOwner: "You are the only owner. Hand over ownership or delete the business first.",
    handOver: "Hand over ownership",
    handOverHint: "Choose a person in Team and make them an owner.",
    blocked: "Hand over or delete your business first.",
    action: "Delete my account",
    confirm: "Delete permanently",
    confirmTitle: "Delete your account?",
    confirmMessage: "This can't be undone. Changes that haven't been sent yet are lost.",
    deleted: "Your account has been deleted",
  },
  deleteBusiness: {
    action: "Delete business",
    title: "Delete {{name}}?",
    message:
      "Every location, shift, task, procedure and food safety record is deleted for everyone. This can't be undone, so export the reports you need first.",
    confirm: "Delete permanently",
    nameLabel: "Type the business name to confirm",
    deleted: "Business deleted",
  },
};

export const errors = {
  business_name_mismatch: "This isn't the business's name. Check the spelling.",
};
