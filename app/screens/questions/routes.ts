import { AskScreen } from "./AskScreen";
import { QuestionsInboxScreen } from "./QuestionsInboxScreen";
import { QuestionScreen } from "./QuestionScreen";

export const questionScreens = {
  Ask: AskScreen,
  QuestionsInbox: QuestionsInboxScreen,
  Question: QuestionScreen,
};
