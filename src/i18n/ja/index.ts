import type { Translation } from '../en';
import backup from './backup.json';
import barometer from './barometer.json';
import common from './common.json';
import errors from './errors.json';
import exportMessages from './export.json';
import home from './home.json';
import level from './level.json';
import light from './light.json';
import nfc from './nfc.json';
import records from './records.json';
import save from './save.json';
import settings from './settings.json';
import signal from './signal.json';
import sound from './sound.json';
import surveys from './surveys.json';
import targets from './targets.json';
import tool from './tool.json';
import vibration from './vibration.json';

export const ja: Translation = {
  backup,
  barometer,
  common,
  errors,
  export: exportMessages,
  home,
  level,
  light,
  nfc,
  records,
  save,
  settings,
  signal,
  sound,
  surveys,
  targets,
  tool,
  vibration,
};
