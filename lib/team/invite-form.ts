import { z } from "zod";

import { createEmailSchema } from "@/lib/email-schema";

import { ROLES } from "./members";
import { roleTagsSchema } from "./role-tags";

export const INVITE_METHODS = ["email", "code"] as const;

const sharedFields = { role: z.enum(ROLES), roleTags: roleTagsSchema };
export const inviteFormSchema = z.discriminatedUnion("method", [
  z.object({ ...sharedFields, method: z.literal("email"), email: createEmailSchema() }),
  z.object({ ...sharedFields, method: z.literal("code"), email: z.string().transform(() => null) }),
]);
