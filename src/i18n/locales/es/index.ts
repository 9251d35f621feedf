import cameraPermission from './camera-permission.json';
import canvas from './canvas.json';
import checkIn from './check-in.json';
import checkInFields from './check-in-fields.json';
import common from './common.json';
import entry from './entry.json';
import feelings from './feelings.json';
import guideSetup from './guide-setup.json';
import journal from './journal.json';
import live from './live.json';
import pageDetail from './page-detail.json';
import pagePreview from './page-preview.json';
import reflection from './reflection.json';
import reflectionFields from './reflection-fields.json';

export const spanish = {
  cameraPermission,
  canvas,
  checkIn,
  checkInFields,
  common,
  entry,
  feelings,
  guideSetup,
  journal,
  live,
  pageDetail,
  pagePreview,
  reflection,
  reflectionFields,
};
