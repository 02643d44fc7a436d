/** The part of saxen that is used here. The package ships no types. */
declare module "saxen" {
  export class Parser {
    on(event: "openTag", handler: (name: string, attributes: () => Record<string, string>) => void): this;
    on(event: "closeTag" | "comment" | "cdata" | "question", handler: () => void): this;
    on(event: "error", handler: (error: Error, position: () => { line: number }) => void): this;
    parse(xml: string): void;
  }
}
