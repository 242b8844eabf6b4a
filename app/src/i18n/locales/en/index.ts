import account from './account.json';
import admin from './admin.json';
import common from './common.json';
import errors from './errors.json';
import home from './home.json';
import lists from './lists.json';
import people from './people.json';
import places from './places.json';
import profile from './profile.json';
import report from './report.json';
import result from './result.json';
import survey from './survey.json';
import sync from './sync.json';
import transfer from './transfer.json';
import verdict from './verdict.json';

export const strings = {
  account,
  admin,
  common,
  errors,
  home,
  lists,
  people,
  places,
  profile,
  report,
  result,
  survey,
  sync,
  transfer,
  verdict,
};
