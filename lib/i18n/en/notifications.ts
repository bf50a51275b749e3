export const texts = {
  title: "Activity",
  new: "New",
  unread_one: "{{count}} unread",
  unread_other: "{{count}} unread",
  markAllRead: "Mark all read",
  emptyTitle: "You're all caught up",
  emptyMessage: "Comments, new tasks and changes to your hours show up here.",
  permission: {
    title: "Turn on notifications",
    message: "Hear about mentions and replies. Other comments reach you only on shift.",
    blocked: "They're off for Crewmark. Tap to open your phone's settings.",
  },
  kinds: {
    comment: "{{actor}} commented on “{{subject}}”",
    mention: "{{actor}} mentioned you in “{{subject}}”",
    reply: "{{actor}} replied to you in “{{subject}}”",
    taskAssigned: "{{actor}} gave you a task: “{{subject}}”",
    taskReopened: "{{actor}} reopened “{{subject}}”",
    shiftAutoClosed: "Shift closed automatically: {{subject}}",
    shiftChanged: "{{actor}} changed your hours",
    temperatureFailed: "Temperature out of range: {{subject}}",
    questionEscalated: "{{actor}} has a question",
    questionReplied: "{{actor}} answered your question",
    translationRequested: "“{{subject}}” needs a translation",
    translationPublished: "“{{subject}}” is now in your language",
  },
};

export const errors = {};
