export const taskKeys = {
  all: (locationId: string) => ["tasks", locationId] as const,
  days: (locationId: string) => ["tasks", locationId, "day"] as const,
  day: (locationId: string, day: string) => ["tasks", locationId, "day", day] as const,
  detail: (locationId: string, taskId: string) => ["tasks", locationId, "detail", taskId] as const,
  overdueGroups: (locationId: string) => ["tasks", locationId, "overdue-groups"] as const,
  overdue: (locationId: string, templateId: string) =>
    ["tasks", locationId, "overdue", templateId] as const,
};
