import { alerts } from './alerts';
import { assets } from './assets';
import { auth } from './auth';
import { checks } from './checks';
import { common } from './common';
import { desk } from './desk';
import { editor } from './editor';
import { finder } from './finder';
import { history } from './history';
import { isolation } from './isolation';
import { jobs } from './jobs';
import { map } from './map';
import { now } from './now';
import { offlineMaps } from './offlineMaps';
import { photos } from './photos';
import { profile } from './profile';
import { queue } from './queue';
import { reports } from './reports';
import { shell } from './shell';

export const en = {
  alerts,
  assets,
  auth,
  checks,
  common,
  desk,
  editor,
  finder,
  history,
  isolation,
  jobs,
  map,
  now,
  offlineMaps,
  photos,
  profile,
  queue,
  reports,
  shell,
};
