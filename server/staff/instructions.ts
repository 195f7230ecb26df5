import { hashPaperPassword } from '../../core/paperPassword';
import type { AuthoredSimulation } from '../../core/records/content';

const RULES =
  'Ogni domanda ha cinque risposte e una sola è corretta. Una risposta esatta vale +1, una errata −0.25, una lasciata in bianco 0. Puoi cambiare o cancellare le risposte fino alla consegna. Il tempo scorre anche se esci dall’app e, quando scade, la prova viene consegnata in automatico.';

/** Text in quotation marks, or the word after "password": a password such as "prova" may also be an ordinary word. */
const STATED =
  /(?<=«)[^«»]+(?=»)|(?<=“)[^“”]+(?=”)|(?<=")[^"]+(?=")|(?<=password(?: è| is)?:? )[\p{L}\d-]{2,}/giu;

function isPasswordOf(
  { id, passwordHash }: AuthoredSimulation,
  text: string,
): boolean {
  return hashPaperPassword(id, text) === passwordHash;
}

/** A free simulation states its password, since no school hands it out. */
function standardInstructions(password: string | undefined): string {
  return password === undefined
    ? RULES
    : `${RULES} La password è «${password}».`;
}

export function statedPassword(
  simulation: AuthoredSimulation,
): string | undefined {
  return simulation.instructions
    .match(STATED)
    ?.find(text => isPasswordOf(simulation, text));
}

function hasStandardInstructions(simulation: AuthoredSimulation): boolean {
  return (
    simulation.instructions === standardInstructions(statedPassword(simulation))
  );
}

/** The instructions, with the new password wherever they state the present one. */
export function restatePassword(
  simulation: AuthoredSimulation,
  password: string,
): string {
  return simulation.instructions.replace(STATED, text =>
    isPasswordOf(simulation, text) ? password : text,
  );
}

/** For a simulation published with no instructions of its own. */
export function instructionsFor(
  { free, password }: { free?: boolean; password?: string },
  before: AuthoredSimulation | undefined,
): string {
  if (before && !hasStandardInstructions(before)) {
    return password ? restatePassword(before, password) : before.instructions;
  }
  return standardInstructions(
    free ? (password ?? (before && statedPassword(before))) : undefined,
  );
}
