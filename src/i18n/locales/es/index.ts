import about from './about.json';
import alignment from './alignment.json';
import appLock from './app-lock.json';
import backup from './backup.json';
import cameraPermission from './camera-permission.json';
import canvas from './canvas.json';
import checkIn from './check-in.json';
import checkInFields from './check-in-fields.json';
import common from './common.json';
import compare from './compare.json';
import customFeelings from './custom-feelings.json';
import deleteAll from './delete-all.json';
import editLayer from './edit-layer.json';
import entry from './entry.json';
import feelings from './feelings.json';
import guideSetup from './guide-setup.json';
import journal from './journal.json';
import live from './live.json';
import onboarding from './onboarding.json';
import pageDetail from './page-detail.json';
import pagePreview from './page-preview.json';
import print from './print.json';
import prompts from './prompts.json';
import reflection from './reflection.json';
import reflectionFields from './reflection-fields.json';
import reminders from './reminders.json';
import replay from './replay.json';
import settings from './settings.json';
import snapshot from './snapshot.json';
import strokeReveal from './stroke-reveal.json';

export const spanish = {
  about,
  alignment,
  appLock,
  backup,
  cameraPermission,
  canvas,
  checkIn,
  checkInFields,
  common,
  compare,
  customFeelings,
  deleteAll,
  editLayer,
  entry,
  feelings,
  guideSetup,
  journal,
  live,
  onboarding,
  pageDetail,
  pagePreview,
  print,
  prompts,
  reflection,
  reflectionFields,
  reminders,
  replay,
  settings,
  snapshot,
  strokeReveal,
};
