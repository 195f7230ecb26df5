/** Why a command changed nothing, in words for its user. */
export class StaffError extends Error {
  readonly problems: readonly string[];

  constructor(problems: string | readonly string[]) {
    const list = [problems].flat();
    super(list.join('\n'));
    this.problems = list;
  }
}

/** Where in a file something is: "Row 12", or "Question car-001". */
export interface Place {
  label: string;
  position: number;
}

/** Gathers everything wrong with a file, so that one run lists it all. */
export class Findings {
  readonly notes: string[] = [];
  private readonly problems: { place: Place; text: string }[] = [];

  problem(place: Place, text: string): void {
    this.problems.push({ place, text });
  }

  /** Something to know that does not stop the command. */
  note(text: string): void {
    this.notes.push(text);
  }

  stopOnProblems(): void {
    if (this.problems.length === 0) return;
    throw new StaffError(
      this.problems
        .toSorted((a, b) => a.place.position - b.place.position)
        .map(({ place, text }) => `${place.label}: ${text}`),
    );
  }
}
