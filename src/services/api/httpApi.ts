import { profileSchema, signInSchema } from '../../../core/records/account';
import {
  attemptSchema,
  questionStatSchema,
} from '../../../core/records/attempt';
import {
  indexEntrySchema,
  paperSchema,
  questionSchema,
  simulationSchema,
  subjectSchema,
  type Question,
} from '../../../core/records/content';
import { favoriteSchema } from '../../../core/records/favorite';
import { goalSchema } from '../../../core/records/goal';
import type { Api, ConnectApi } from './Api';
import { openHttpTransport, type HttpTransport } from './httpTransport';
import { idListsOf } from './idLists';
import {
  acknowledgementSchema as done,
  changesSchema,
  passwordVerdictSchema,
} from './replies';

// Android's timeout covers the whole download, so large replies get longer.
const DOWNLOAD_TIMEOUT_MS = 45_000;
const INDEX_TIMEOUT_MS = 120_000;

const subjectsSchema = subjectSchema.array();
const simulationsSchema = simulationSchema.array();
const questionsSchema = questionSchema.array();
const questionStatsSchema = questionStatSchema.array();
const favoritesSchema = favoriteSchema.array();
const goalsSchema = goalSchema.array();
const indexChangesSchema = changesSchema(indexEntrySchema);
const attemptChangesSchema = changesSchema(attemptSchema);

const segment = encodeURIComponent;

export function connectHttpApi(baseUrl: string): ConnectApi {
  return binding => routesOver(openHttpTransport(baseUrl, binding));
}

function routesOver({ anonymous, signedIn }: HttpTransport): Api {
  return {
    checkHealth: () => anonymous('GET', '/health', done),

    register: data =>
      anonymous('POST', '/auth/register', signInSchema, { data }),
    login: data => anonymous('POST', '/auth/login', signInSchema, { data }),
    logout: refreshToken =>
      anonymous('POST', '/auth/logout', done, { data: { refreshToken } }),
    confirmEmail: code =>
      signedIn('POST', '/auth/verify-email', profileSchema, { data: { code } }),
    resendEmailCode: () =>
      signedIn('POST', '/auth/verify-email/resend', done, { data: {} }),
    requestPasswordReset: email =>
      anonymous('POST', '/auth/reset-password', done, { data: { email } }),
    confirmPasswordReset: data =>
      anonymous('POST', '/auth/reset-password/confirm', done, { data }),

    listSubjects: () => signedIn('GET', '/subjects', subjectsSchema),
    listSimulations: () => signedIn('GET', '/simulations', simulationsSchema),
    async getQuestions(ids) {
      const pages: Question[][] = [];
      // One at a time: side by side on a slow link, all of them would time out.
      for (const list of idListsOf(ids)) {
        pages.push(
          await signedIn('GET', `/questions?ids=${list}`, questionsSchema, {
            timeout: DOWNLOAD_TIMEOUT_MS,
          }),
        );
      }
      return pages.flat();
    },
    listIndexChanges: since =>
      signedIn('GET', '/questions/index', indexChangesSchema, {
        params: { since },
        timeout: INDEX_TIMEOUT_MS,
      }),
    checkPassword: (simulationId, passwordHash) =>
      signedIn(
        'POST',
        `/simulations/${segment(simulationId)}/password-check`,
        passwordVerdictSchema,
        { data: { passwordHash } },
      ),
    getPaper: simulationId =>
      signedIn(
        'GET',
        `/simulations/${segment(simulationId)}/paper`,
        paperSchema,
        { timeout: DOWNLOAD_TIMEOUT_MS },
      ),

    putAttempt: data => signedIn('PUT', '/attempts', attemptSchema, { data }),
    listAttemptChanges: (since, limit) =>
      signedIn('GET', '/attempts', attemptChangesSchema, {
        params: { since, limit },
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),
    deleteAttempt: id => signedIn('DELETE', `/attempts/${segment(id)}`, done),
    listQuestionStats: () =>
      signedIn('GET', '/question-stats', questionStatsSchema, {
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),

    listFavorites: () => signedIn('GET', '/favorites', favoritesSchema),
    putFavorite: data => signedIn('PUT', '/favorites', done, { data }),
    deleteFavorite: questionId =>
      signedIn('DELETE', `/favorites/${segment(questionId)}`, done),

    listGoals: () => signedIn('GET', '/goals', goalsSchema),
    putGoal: data => signedIn('POST', '/goals', goalSchema, { data }),
    patchGoal: (id, data) =>
      signedIn('PATCH', `/goals/${segment(id)}`, goalSchema, { data }),
    deleteGoal: id => signedIn('DELETE', `/goals/${segment(id)}`, done),

    getProfile: () => signedIn('GET', '/profile', profileSchema),
    setLanguage: language =>
      signedIn('PATCH', '/profile', profileSchema, { data: { language } }),
    eraseData: () => signedIn('DELETE', '/me/data', profileSchema),
    eraseAccount: password =>
      signedIn('DELETE', '/me', done, { data: { password } }),
  };
}
