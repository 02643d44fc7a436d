import { sqlState } from "./database";

/**
 * An error's kind, code and place, without its message:
 * the database driver and the mail server quote addresses, tokens and positions there.
 */
export function loggableError(error: Error): { type: string; message: string; stack: string } {
  const frames = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => /^\s+at /.test(line));
  const type = error.constructor.name;
  return { type, message: sqlState(error) || type, stack: frames.join("\n") };
}
