/** Suggests mentions, and finds them in a text. Case and diacritics are ignored throughout. */

import { getFirstName } from "../format";
import { i18n, LANGUAGES } from "../i18n";
import { foldText, splitWords } from "../text";
import type { Audience, MentionFields } from "./types";

export type Mention = {
  kind: "person" | "roleTag" | "managers";
  /** The membership id or the role tag. */
  value: string;
  name: string;
  /** The words after the `@` that refer to it. A suggestion inserts the first. */
  labels: string[];
};

export type MentionSuggestion = Mention & { people: Audience["people"] };
type MentionQuery = { start: number; end: number; text: string };
type MentionMatch = { start: number; end: number; mention: Mention };

const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const MAX_QUERY_LENGTH = 40;

function createRoleTagMention(roleTag: string): Mention {
  return { kind: "roleTag", value: roleTag, name: roleTag, labels: [roleTag] };
}

function createManagersMention(): Mention {
  const name = i18n.t("comments.managers");
  const translations = LANGUAGES.map((language) => i18n.getFixedT(language)("comments.managers"));
  return { kind: "managers", value: "", name, labels: [name, ...translations] };
}

/** People on shift come first, then the other people, the managers as a group, and role tags. */
export function listMentionSuggestions(audience: Audience, selfId: string): MentionSuggestion[] {
  const others = audience.people.filter((person) => person.id !== selfId);
  const holdersByTagKey = new Map<string, MentionSuggestion>();
  for (const person of others) {
    for (const roleTag of person.roleTags) {
      const key = roleTag.toLowerCase();
      const group = holdersByTagKey.get(key) ?? { ...createRoleTagMention(roleTag), people: [] };
      holdersByTagKey.set(key, { ...group, people: [...group.people, person] });
    }
  }
  const managers = others.filter((person) => person.role !== "staff");
  const groups = [{ ...createManagersMention(), people: managers }, ...holdersByTagKey.values()];

  const shortLabels = [
    ...audience.people.map((person) => getFirstName(person.name)),
    ...groups.map((group) => group.name),
  ].map(foldText);
  const people = others
    .sort((first, second) => Number(second.onShift) - Number(first.onShift))
    .map((person): MentionSuggestion => {
      const { id, name } = person;
      const firstName = getFirstName(name);
      const isUnique = shortLabels.filter((label) => label === foldText(firstName)).length === 1;
      const labels = isUnique ? [firstName, name] : [name];
      return { kind: "person", value: id, name, labels, people: [person] };
    });
  return [...people, ...groups.filter((group) => group.people.length > 0)];
}

/** An `@` inside a word, as in an email address, starts no mention. */
function isMentionStart(text: string, index: number): boolean {
  return text[index] === "@" && !WORD_CHARACTER.test(text[index - 1] ?? "");
}

/** The unfinished mention that ends at the cursor, if there is one. */
export function findMentionQuery(text: string, cursorIndex: number): MentionQuery | null {
  const start = text.slice(0, cursorIndex).lastIndexOf("@");
  const query = text.slice(start + 1, cursorIndex);
  const isFinished = /\n|^\s|\s$/.test(query) || query.length > MAX_QUERY_LENGTH;
  if (!isMentionStart(text, start) || isFinished) return null;
  return { start, end: cursorIndex, text: query };
}

/** Keeps the suggestions in whose name a word starts with the query. */
export function filterSuggestions(suggestions: MentionSuggestion[], query: MentionQuery) {
  const foldedQuery = ` ${splitWords(foldText(query.text)).join(" ")}`;
  return suggestions.filter(({ name }) => ` ${foldText(name)}`.includes(foldedQuery));
}

export function insertMention(text: string, query: MentionQuery, mention: Mention) {
  const head = `${text.slice(0, query.start)}@${mention.labels[0]} `;
  return { text: head + text.slice(query.end).replace(/^ /, ""), cursorIndex: head.length };
}

/** The longest label wins; of equal labels, that of the earlier mention. */
export function findMentions(text: string, mentions: Mention[]): MentionMatch[] {
  const labels = mentions
    .flatMap((mention) => mention.labels.map((label) => ({ mention, label })))
    .sort((first, second) => second.label.length - first.label.length);
  const matches: MentionMatch[] = [];
  for (let start = text.indexOf("@"); start >= 0; start = text.indexOf("@", start + 1)) {
    if (!isMentionStart(text, start) || start < (matches.at(-1)?.end ?? 0)) continue;
    const match = labels.find(({ label }) => {
      const end = start + 1 + label.length;
      const isWholeWord = !WORD_CHARACTER.test(text[end] ?? "");
      return isWholeWord && foldText(text.slice(start + 1, end)) === foldText(label);
    });
    if (match) matches.push({ start, end: start + 1 + match.label.length, mention: match.mention });
  }
  return matches;
}

/** Those of `mentions` that `text` contains, as a comment stores them. */
export function resolveMentions(text: string, mentions: Mention[]): MentionFields {
  const found = findMentions(text, mentions).map((match) => match.mention);
  const listUnique = (kind: Mention["kind"]) => [
    ...new Map(
      found.filter((item) => item.kind === kind).map((item) => [item.value, item]),
    ).values(),
  ];
  const people = listUnique("person");
  return {
    mentionedMembershipIds: people.map((mention) => mention.value),
    mentionedNames: people.map((mention) => mention.name),
    mentionedRoleTags: listUnique("roleTag").map((mention) => mention.value),
    mentionsManagers: listUnique("managers").length > 0,
  };
}

export function listStoredMentions(fields: MentionFields): Mention[] {
  return [
    ...fields.mentionedMembershipIds.map((value, index): Mention => {
      const name = fields.mentionedNames[index] ?? "";
      return { kind: "person", value, name, labels: [getFirstName(name), name] };
    }),
    ...fields.mentionedRoleTags.map(createRoleTagMention),
    ...(fields.mentionsManagers ? [createManagersMention()] : []),
  ];
}
