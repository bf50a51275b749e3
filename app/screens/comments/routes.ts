import { CommentThreadScreen } from "./CommentThreadScreen";

export const commentScreens = {
  CommentThread: CommentThreadScreen,
};
