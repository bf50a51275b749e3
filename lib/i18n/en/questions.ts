export const texts = {
  ask: {
    title: "Ask",
    subtitle: "Answers only from your handbook",
    placeholder: "Ask a question",
    send: "Send the question",
    emptyTitle: "Ask in your own words",
    emptyMessage:
      "You get the steps from your handbook. If they aren't there, a manager gets your question.",
    showEarlier: "Show earlier questions",
  },
  answer: {
    heading: "Answer from the handbook",
    updated: "Updated {{date}}",
    partOfProcedure: "This is part of a longer procedure. Open it to read the rest.",
    matchingStep: "Matches your question",
    machineTranslation: "Machine translation. If anything is unclear, check the original.",
    untranslated: "This procedure isn't in your language yet. We'll tell you when it is.",
    changed: "This procedure has changed since you asked. Open it for the current steps.",
    withdrawnTitle: "This answer was removed",
    withdrawnMessage: "Its procedure is no longer in the handbook.",
    didNotHelp: "Didn't help?",
    sendToManager: "Send to manager",
  },
  escalated: {
    notCoveredTitle: "The handbook has no answer",
    didNotHelpTitle: "The answer didn't help",
    message: "{{name}} has your question. We'll tell you when they reply.",
    ownMessage: "It's in your questions inbox, where you can reply and add it to the handbook.",
    badge: "Sent to manager",
    related: "Possibly related",
  },
  reply: {
    heading: "Manager's reply",
    label: "Your reply",
    placeholder: "Write it so that anyone on the team could follow it",
    send: "Send reply",
    sent: "Reply sent to {{name}}",
    saveAsProcedure: "Save as a procedure",
    saveHint: "Once it's published, the handbook answers this question.",
    saved: "Saved as a draft. Publish it when it's ready.",
    openProcedure: "Open the procedure",
    unsent: "Your unsent reply",
  },
  inbox: {
    title: "Questions",
    escalated: {
      tab: "Open",
      emptyTitle: "No open questions",
      emptyMessage: "Questions that the handbook can't answer arrive here.",
    },
    resolved: {
      tab: "Replied",
      emptyTitle: "No replies yet",
      emptyMessage: "Replies stay here, ready to be saved as procedures.",
    },
    assignedToYou: "Sent to you",
    assignedTo: "With {{name}}",
    repliedBy: "Replied by {{name}}",
    savedAsProcedure: "Saved as a procedure",
    translationRequests: "Translations needed",
    askedIn_one: "{{language}} · asked by {{count}} person",
    askedIn_other: "{{language}} · asked by {{count}} people",
  },
  detail: {
    title: "Question",
    didNotHelp: "The handbook gave an answer, but it didn't help.",
  },
};

export const errors = {
  question_not_open: "Someone else has already replied to this question.",
  question_not_resolved: "Reply to the question first.",
};
