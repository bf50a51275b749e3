import { i18n } from "../i18n";
import { splitWords } from "../text";

function getInitial(word = ""): string {
  const [codePoint = ""] = word.normalize("NFC");
  return codePoint.toUpperCase();
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? "";
}

/** "Marta Balčiūnė" gives "MB". */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = splitWords(name);
  return getInitial(firstWord) + getInitial(otherWords.at(-1));
}

/** "Marta Balčiūnė" gives "Marta B.". */
export function formatShortName(name: string): string {
  const [firstWord = "", ...otherWords] = splitWords(name);
  return otherWords.length === 0 ? firstWord : `${firstWord} ${getInitial(otherWords.at(-1))}.`;
}

/** "Marta, Jonas and Rūta", or past `maxCount` names "Marta, Jonas, Rūta and 2 more". */
export function formatNameList(names: readonly string[], language: string, maxCount = 3): string {
  const t = i18n.getFixedT(language);
  if (names.length > maxCount) {
    return t("common.list.overflow", {
      first: names.slice(0, maxCount).join(", "),
      remaining: names.length - maxCount,
    });
  }
  if (names.length < 2) return names.join("");
  return t("common.list.pair", { first: names.slice(0, -1).join(", "), last: names.at(-1) });
}
