import ahrs from './ahrs.json';
import background from './background.json';
import backup from './backup.json';
import calculator from './calculator.json';
import common from './common.json';
import debrief from './debrief.json';
import hud from './hud.json';
import legal from './legal.json';
import logbook from './logbook.json';
import map from './map.json';
import offline from './offline.json';
import onboarding from './onboarding.json';
import radar from './radar.json';
import receiver from './receiver.json';
import settings from './settings.json';
import speech from './speech.json';
import traffic from './traffic.json';
import weather from './weather.json';

export const ENGLISH = {
  ahrs,
  background,
  backup,
  calculator,
  common,
  debrief,
  hud,
  legal,
  logbook,
  map,
  offline,
  onboarding,
  radar,
  receiver,
  settings,
  speech,
  traffic,
  weather,
};
