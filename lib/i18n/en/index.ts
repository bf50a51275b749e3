import * as auth from "./auth";
import * as checklists from "./checklists";
import * as clock from "./clock";
import * as comments from "./comments";
import * as common from "./common";
import * as foodSafety from "./food-safety";
import * as geofence from "./geofence";
import * as handbook from "./handbook";
import * as locations from "./locations";
import * as media from "./media";
import * as navigation from "./navigation";
import * as notifications from "./notifications";
import * as offlineQueue from "./offline-queue";
import * as plans from "./plans";
import * as questions from "./questions";
import * as reports from "./reports";
import * as settings from "./settings";
import * as shifts from "./shifts";
import * as taskPlanning from "./task-planning";
import * as tasks from "./tasks";
import * as team from "./team";
import * as translation from "./translation";

export const namespaces = {
  auth,
  checklists,
  clock,
  comments,
  common,
  foodSafety,
  geofence,
  handbook,
  locations,
  media,
  navigation,
  notifications,
  offlineQueue,
  plans,
  questions,
  reports,
  settings,
  shifts,
  taskPlanning,
  tasks,
  team,
  translation,
};
