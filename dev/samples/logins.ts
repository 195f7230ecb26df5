import type { Credentials } from '../../core/records/account';

/** A new free candidate. */
export const SAMPLE_CANDIDATE: Credentials = {
  email: 'candidato@corsia.example',
  password: 'corsia-prova',
};

/** An enrolled student with three months of history. */
export const SAMPLE_STUDENT: Credentials = {
  email: 'studente@corsia.example',
  password: 'corsia-prova',
};
