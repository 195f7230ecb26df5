import auth from './it/auth.json';
import common from './it/common.json';
import goals from './it/goals.json';
import home from './it/home.json';
import practice from './it/practice.json';
import profile from './it/profile.json';
import progress from './it/progress.json';
import question from './it/question.json';
import result from './it/result.json';
import review from './it/review.json';
import search from './it/search.json';
import simulations from './it/simulations.json';
import sitting from './it/sitting.json';
import start from './it/start.json';
import sync from './it/sync.json';

export const it = {
  auth,
  common,
  goals,
  home,
  practice,
  profile,
  progress,
  question,
  result,
  review,
  search,
  simulations,
  sitting,
  start,
  sync,
};
