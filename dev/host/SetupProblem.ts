/** Something for the developer to put right. It is printed without a stack. */
export class SetupProblem extends Error {
  constructor(...lines: string[]) {
    super(lines.join('\n'));
  }
}
