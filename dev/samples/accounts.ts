import type { Credentials, SignIn } from '../../core/records/account';
import { isRefusal } from '../../core/refusal';
import type { Api, ConnectApi } from '../../src/services/api/Api';
import { anonymousApi, signedInApi } from './connections';
import { SAMPLE_CANDIDATE, SAMPLE_STUDENT } from './logins';
import { loadStudentHistory } from './studentHistory';

/**
 * Opens the sample logins on a server that holds the sample content. `admit`
 * confirms and enrols an address. A run that was cut short can be repeated.
 */
export async function openSampleAccounts(
  connectApi: ConnectApi,
  admit: (email: string, api: Api) => Promise<void>,
): Promise<void> {
  const api = anonymousApi(connectApi);
  const open = (login: Credentials): Promise<SignIn> =>
    api.register(login).catch((error: unknown) => {
      if (isRefusal(error, 'email_taken')) return api.login(login);
      throw error;
    });

  await open(SAMPLE_CANDIDATE);
  const student = signedInApi(connectApi, await open(SAMPLE_STUDENT));
  await admit(SAMPLE_STUDENT.email, student);
  await loadStudentHistory(student);
}
