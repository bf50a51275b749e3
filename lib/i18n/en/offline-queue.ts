export const texts = {
  banner: {
    offline: "Offline. Showing saved data.",
    unreachable: "Can't reach the server. Showing saved data.",
    offlinePending_one: "Offline. {{count}} change will send later.",
    offlinePending_other: "Offline. {{count}} changes will send later.",
    retrying_one: "Still trying to send {{count}} change.",
    retrying_other: "Still trying to send {{count}} changes.",
    rejected_one: "{{count}} change wasn't accepted.",
    rejected_other: "{{count}} changes weren't accepted.",
  },
  title: "Unsent changes",
  waiting: "Waiting for a connection",
  sending: "Sending",
  sendNow: "Send now",
  hint: "Saved on this phone and sent automatically.",
  emptyTitle: "Everything is sent",
  emptyMessage: "While you're offline, checked steps, photos, comments and readings wait here.",
  discardTitle: "Discard this change?",
  discardMessage: "It will be removed from this phone and never sent.",
  tooLate: "That change is already on its way.",
  storageFailed: "This couldn't be saved. Free up some space on your phone and try again.",
};

export const errors = {};
