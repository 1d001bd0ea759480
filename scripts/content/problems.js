import path from "node:path";

const describe = (error) => error.issues?.map((issue) => [...issue.path, issue.message].join(": ")).join("; ") ?? error.message;

/** Gathers every fault of the content, so that one build reports them all. */
export function createProblems(contentDir) {
  const messages = [];
  const add = (file, subject, message) => messages.push([path.relative(contentDir, file), subject, message].filter(Boolean).join(": "));

  function attempt(file, subject, work) {
    try {
      return work();
    } catch (error) {
      add(file, subject, describe(error));
      return undefined;
    }
  }

  return { messages, add, attempt };
}
