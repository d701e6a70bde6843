import { assets } from './assets';
import { auth } from './auth';
import { common } from './common';
import { editor } from './editor';
import { history } from './history';
import { isolation } from './isolation';
import { map } from './map';
import { offlineMaps } from './offlineMaps';
import { profile } from './profile';
import { queue } from './queue';
import { reports } from './reports';
import { shell } from './shell';

export const en = {
  assets,
  auth,
  common,
  editor,
  history,
  isolation,
  map,
  offlineMaps,
  profile,
  queue,
  reports,
  shell,
};
