import auth from './en/auth.json';
import common from './en/common.json';
import goals from './en/goals.json';
import home from './en/home.json';
import practice from './en/practice.json';
import profile from './en/profile.json';
import progress from './en/progress.json';
import question from './en/question.json';
import result from './en/result.json';
import review from './en/review.json';
import search from './en/search.json';
import simulations from './en/simulations.json';
import sitting from './en/sitting.json';
import start from './en/start.json';
import sync from './en/sync.json';

export const en = {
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
