import { introspectConfig } from '../../scripts/expo-cli';
import { listBlockedPermissions, listMergedPermissions } from './android-permissions';

const config = introspectConfig();

describe('Android', () => {
  it('requests exactly the expected permissions, without internet or microphone', () => {
    expect(listMergedPermissions(config)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      // expo-screen-capture crashes Android 14 without it.
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      // The system camera needs it on Android 9 and older.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it("blocks Firebase's push permission", () => {
    expect(listBlockedPermissions(config)).toContain('com.google.android.c2dm.permission.RECEIVE');
  });

  it('keeps the layout left to right in every system language', () => {
    expect(config.modResults.android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  it('disables cloud backup', () => {
    const [application] = config.modResults.android.manifest.manifest.application;

    expect(application.$['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  const { infoPlist, entitlements } = config.modResults.ios;
  const usageKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  it('requests exactly the expected permissions, without microphone', () => {
    expect(usageKeys).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("replaces the libraries' default permission texts", () => {
    expect(infoPlist).toMatchObject(config.locales.en.ios);
  });

  it('explains every permission in Spanish', () => {
    expect(Object.keys(config.locales.es.ios).sort()).toEqual(usageKeys);
  });

  it('adopts the scene life cycle that iOS 27 requires', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('has no push, iCloud or other entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('does not set %s', (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  });
});

describe('development variant', () => {
  const developmentConfig = introspectConfig({ APP_VARIANT: 'development' });

  it('can reach Metro on Android', () => {
    expect(listMergedPermissions(developmentConfig)).toContain('android.permission.INTERNET');
  });

  it('has its own application id', () => {
    expect(developmentConfig.android.package).toBe('app.onionskin.journal.dev');
    expect(developmentConfig.ios.bundleIdentifier).toBe('app.onionskin.journal.dev');
  });
});
