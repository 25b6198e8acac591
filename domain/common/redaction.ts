const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\beyJ[\w-]+\.[\w-]+\.[\w-]*/g, "[token]"],
  [/[\w.%+-]{1,64}@[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}\b(?![.:]\w)/gi, "[email]"],
  [/\b(?:https?|file|content|blob|data):[^\s)]*?(?=(?::\d+){0,2}(?:[\s)]|$))/g, "[url]"],
  [/"[^"\n]*"|“[^”\n]*”/g, "[text]"],
  [/-?\b\d{1,3}\.\d{3,}\b/g, "[number]"],
  [/\b(users|loans|threads|tools)\/[\w-]{16,}/g, "$1/[id]"],
];

/** Removes tokens, emails, URLs, quoted text, coordinates and document ids from an error's text. */
export function redactPersonalData(text: string): string {
  return REDACTIONS.reduce(
    (redactedText, [pattern, replacement]) => redactedText.replace(pattern, replacement),
    text,
  );
}
