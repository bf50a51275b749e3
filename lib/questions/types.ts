import type { Schemas } from "@/lib/api/types";

export type Question = Schemas["QuestionResponse"];
export type Quotation = Schemas["Quotation"];
export type TranslationRequest = Schemas["TranslationRequestResponse"];

export const MAX_QUESTION_LENGTH = 500;
export const MAX_REPLY_LENGTH = 2000;
